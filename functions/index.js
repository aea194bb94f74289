const { initializeApp } = require("firebase-admin/app");
const { deleteAccount } = require("./accounts/deleteAccount");
const { requestSignInCode } = require("./accounts/requestSignInCode");
const { updateDisplayName } = require("./accounts/updateDisplayName");
const { verifySignInCode } = require("./accounts/verifySignInCode");
const { createDog } = require("./dogs/createDog");
const { deleteDog } = require("./dogs/deleteDog");
const { createInvite } = require("./members/createInvite");
const { joinWithCode } = require("./members/joinWithCode");
const { removeMember } = require("./members/removeMember");

initializeApp();

module.exports = {
  requestSignInCode,
  verifySignInCode,
  updateDisplayName,
  deleteAccount,
  createDog,
  deleteDog,
  createInvite,
  joinWithCode,
  removeMember,
};
