const { emulators } = require("../firebase.json");

module.exports = {
  PROJECT_ID: "demo-wagday",
  LOOPBACK_HOST: "127.0.0.1",
  PORTS: {
    auth: emulators.auth.port,
    firestore: emulators.firestore.port,
    functions: emulators.functions.port,
    expo: 8081,
    smtp: 2525,
    inbox: 2526,
  },
};
