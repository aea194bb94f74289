import { object } from "yup";
import { createOptionalTextSchema } from "@/features/forms/textSchemas";

const TEST_ITEMS = {
  friendlyStranger: {
    title: "Accepting a friendly stranger",
    description:
      "Someone walks up and chats with you. Your dog stays calm beside you, without jumping up or hiding.",
  },
  politePetting: {
    title: "Sitting politely for petting",
    description: "Your dog stays at your side and takes a stroke on the head and body from someone new.",
  },
  grooming: {
    title: "Appearance and grooming",
    description: "Someone else can brush your dog lightly, look in each ear and lift each front paw.",
  },
  looseLeadWalk: {
    title: "Out for a walk",
    description: "You turn left, right and back, and stop along the way, with the lead slack throughout.",
  },
  crowdWalk: {
    title: "Walking through a crowd",
    description:
      "Your dog passes close to several people and keeps walking with you, without straining or shying away.",
  },
  sitDownStay: {
    title: "Sit, down and stay",
    description:
      "Your dog sits and lies down on cue, then waits on a long line while you walk away and come back.",
  },
  recall: {
    title: "Coming when called",
    description: "You take a few steps away, turn and call. Your dog comes straight to you.",
  },
  otherDog: {
    title: "Reaction to another dog",
    description:
      "You stop to greet someone who has a dog. Yours may glance over, but stays with you and walks on.",
  },
  distractions: {
    title: "Reaction to distractions",
    description:
      "Something clatters or a jogger goes by. Your dog may be startled, but settles without bolting or barking.",
  },
  separation: {
    title: "Supervised separation",
    description:
      "Someone else holds the lead while you are out of sight for three minutes, and your dog waits calmly.",
  },
};

export const GOOD_CITIZEN_STATUSES = {
  notStarted: { label: "Not started", icon: "minus", color: "note" },
  practising: { label: "Practising", icon: "progress-clock", color: "pee" },
  ready: { label: "Ready", icon: "check", color: "primary" },
};

export const goodCitizenItemSchema = object({ note: createOptionalTextSchema(500) });

/** Joins the ten test items with their cgc records, and counts them by status. */
export function getGoodCitizenProgress(records) {
  const items = Object.entries(TEST_ITEMS).map(([itemKey, text]) => ({
    id: itemKey,
    itemKey,
    status: "notStarted",
    note: null,
    lastPractisedOn: null,
    ...text,
    ...records.find((record) => record.itemKey === itemKey),
  }));
  const countStatus = (status) => items.filter((item) => item.status === status).length;
  return {
    items,
    readyCount: countStatus("ready"),
    practisingCount: countStatus("practising"),
    notStartedCount: countStatus("notStarted"),
  };
}
