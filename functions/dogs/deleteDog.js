const { object } = require("yup");
const { defineUserCallable } = require("../shared/callables");
const { idSchema } = require("../shared/schemas");
const { DELETION_TIMEOUT_SEC, eraseDog } = require("./eraseDog");

const deleteDog = defineUserCallable(
  { schema: object({ dogId: idSchema }), timeoutSeconds: DELETION_TIMEOUT_SEC },
  async ({ input: { dogId }, caller }) => {
    await eraseDog({ dogId, callerId: caller.uid });
    return {};
  },
);

module.exports = { deleteDog };
