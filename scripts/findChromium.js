const which = require("which");

/** Returns the path in CHROMIUM_PATH, or else that of `chromium` on PATH. */
function findChromium() {
  return process.env.CHROMIUM_PATH ?? which.sync("chromium");
}

module.exports = { findChromium };
