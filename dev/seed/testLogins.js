export const TEST_PASSWORD = "wagday-demo";

export const TEST_USERS = {
  owner: {
    id: "demo-alex",
    email: "alex@example.com",
    displayName: "Alex",
    description: "owns Biscuit, helps with Juno",
  },
  caregiver: {
    id: "demo-sam",
    email: "sam@example.com",
    displayName: "Sam",
    description: "helps with Biscuit, owns Juno",
  },
  newUser: { id: "demo-robin", email: "robin@example.com", displayName: "Robin", description: "has no dogs" },
};
