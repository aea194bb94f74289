module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // A relative alias keeps absolute paths out of Metro's cache, which checkouts share.
    plugins: [["module-resolver", { cwd: __dirname, alias: { "@": "./src" } }]],
  };
};
