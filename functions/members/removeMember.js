const { object } = require("yup");
const { defineUserCallable } = require("../shared/callables");
const { idSchema } = require("../shared/schemas");
const { endMembership } = require("./endMembership");

const removeMember = defineUserCallable(
  { schema: object({ dogId: idSchema, userId: idSchema }) },
  async ({ input, caller }) => {
    await endMembership({ ...input, callerId: caller.uid });
    return {};
  },
);

module.exports = { removeMember };
