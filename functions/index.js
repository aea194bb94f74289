const { initializeApp } = require("firebase-admin/app");
const { updateDisplayName } = require("./accounts/updateDisplayName");
const { createDog } = require("./dogs/createDog");

initializeApp();

module.exports = { createDog, updateDisplayName };
