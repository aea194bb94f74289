import { collection, deleteDoc, getDoc, getDocs, query, setDoc, where } from "firebase/firestore";
import { buildDog, buildMember } from "../../fakes/recordBuilders";
import {
  ACTORS,
  DOG_PATH,
  getFirestoreAs,
  getReferenceAs,
  getVerdict,
  listAllowedActors,
  MEMBERS,
  seedDocuments,
  writeAs,
} from "./support";

const SIGNED_IN_ACTORS = ACTORS.filter((actor) => actor !== "signedOut");
const USER = { id: "author", displayName: "Sam", createdAt: 1 };

const listReaders = (path) => listAllowedActors((actor) => getDoc(getReferenceAs(actor, path)));
const listListers = (path) => listAllowedActors((actor) => getDocs(collection(getFirestoreAs(actor), path)));
const listDeleters = (path) => listAllowedActors((actor) => deleteDoc(getReferenceAs(actor, path)));
const updateDogAs = (actor, changes) =>
  writeAs(actor, DOG_PATH, { updatedAt: 2, ...changes }, { merge: true });
const queryDogsAs = (actor, userId) =>
  getDocs(query(collection(getFirestoreAs(actor), "dogs"), where("memberIds", "array-contains", userId)));

describe("dogs", () => {
  test("only members get a dog", async () => {
    expect(await listReaders(DOG_PATH)).toEqual(MEMBERS);
  });

  test("a user lists only their own dogs", async () => {
    expect(await listAllowedActors((actor) => queryDogsAs(actor, "author"))).toEqual(["author"]);
  });

  test("nobody lists all dogs", async () => {
    expect(await listListers("dogs")).toEqual([]);
  });

  test("only the owner updates the profile", async () => {
    expect(await listAllowedActors((actor) => updateDogAs(actor, { name: "Pip" }))).toEqual(["owner"]);
  });

  test("nobody creates a dog directly", async () => {
    const createDogAs = (actor) =>
      writeAs(actor, "dogs/new-dog", buildDog({ id: "new-dog", ownerId: actor, memberIds: [actor] }));
    expect(await listAllowedActors(createDogAs)).toEqual([]);
  });

  test("nobody deletes a dog directly", async () => {
    expect(await listDeleters(DOG_PATH)).toEqual([]);
  });

  test.each([
    ["ownerId", "author"],
    ["memberIds", [...MEMBERS, "stranger"]],
    ["deleted", true],
    ["isPaid", true],
    ["updatedAt", 1],
    ["name", "x".repeat(41)],
    ["careNotes", "x".repeat(2001)],
    ["pottyIntervalMin", 29],
    ["weightKg", 0],
  ])("the owner cannot write an invalid or server-owned %s", async (field, value) => {
    expect(await getVerdict(updateDogAs("owner", { [field]: value }))).toBe("denied");
  });
});

describe("members", () => {
  test("only members list the members", async () => {
    expect(await listListers(`${DOG_PATH}/members`)).toEqual(MEMBERS);
  });

  test("only members get another member", async () => {
    expect(await listReaders(`${DOG_PATH}/members/owner`)).toEqual(MEMBERS);
  });

  test("any user gets their own member document, even when it is absent", async () => {
    expect(
      await listAllowedActors((actor) => getDoc(getReferenceAs(actor, `${DOG_PATH}/members/${actor}`))),
    ).toEqual(SIGNED_IN_ACTORS);
  });

  test("nobody grants themselves a role", async () => {
    const grantRoleAs = (id) =>
      setDoc(getReferenceAs(id, `${DOG_PATH}/members/${id}`), buildMember({ id, displayName: id }, "owner"));
    expect(await listAllowedActors(grantRoleAs)).toEqual([]);
  });

  test("nobody deletes a member directly", async () => {
    expect(await listDeleters(`${DOG_PATH}/members/author`)).toEqual([]);
  });
});

describe("users", () => {
  test("only the user reads their document", async () => {
    expect(await listReaders("users/author")).toEqual(["author"]);
  });

  test("only the user writes their document", async () => {
    expect(await listAllowedActors((actor) => setDoc(getReferenceAs(actor, "users/author"), USER))).toEqual([
      "author",
    ]);
  });

  test("nobody lists users", async () => {
    expect(await listListers("users")).toEqual([]);
  });

  test("nobody deletes a user document directly", async () => {
    expect(await listDeleters("users/author")).toEqual([]);
  });

  test.each([{ role: "admin" }, { isPaid: true }])("a user cannot add %j", async (fields) => {
    expect(await getVerdict(setDoc(getReferenceAs("author", "users/author"), { ...USER, ...fields }))).toBe(
      "denied",
    );
  });
});

describe.each(["invites", "signInCodes", "rateLimits", "sessionRevocations", "other", `${DOG_PATH}/other`])(
  "%s",
  (path) => {
    test("nobody gets a document", async () => {
      expect(await listReaders(`${path}/owner`)).toEqual([]);
    });

    test("nobody lists documents", async () => {
      expect(await listListers(path)).toEqual([]);
    });

    test("nobody writes a document", async () => {
      expect(await listAllowedActors((actor) => writeAs(actor, `${path}/${actor}`, {}))).toEqual([]);
    });

    test("nobody deletes a document", async () => {
      expect(await listDeleters(`${path}/owner`)).toEqual([]);
    });
  },
);

test.each([
  [101, "denied"],
  [100, "allowed"],
])(
  "after a revocation at second %i, a sign-in from second 100 is %s",
  async (revokedAtSec, expectedVerdict) => {
    await seedDocuments({ "sessionRevocations/owner": { revokedAtSec } });
    expect(await getVerdict(updateDogAs("owner", {}))).toBe(expectedVerdict);
  },
);
