const path = require("node:path");

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    plugins: [["module-resolver", { alias: { "@": path.join(__dirname, "src") } }]],
  };
};
