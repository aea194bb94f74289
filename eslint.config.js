const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A layer may import only the layers after it, and the route names.
const LAYERS = ["navigation", "screens", "components", "hooks", "providers", "store", "features"];

const FIREBASE_IMPORTS = {
  regex: "^@?firebase(/|$)",
  message: "Only src/services and the entry points import Firebase.",
};
const SERVICE_IMPORTS = {
  regex: "^@/services/",
  message: "Services are injected: call useServices() or read the thunk's extra argument.",
};
const TOOLING_IMPORTS = {
  regex: "^\\.{1,2}/(.*/)?(dev|test|bench)/",
  message: "Production code must not import from dev/, test/ or bench/.",
};
const PARENT_IMPORTS = {
  regex: "^\\.\\./",
  message: "Import from other directories through the @/ alias, so that the layer rules apply.",
};
const FRAMEWORK_IMPORTS = {
  regex: "^(@?react|@reduxjs|redux|@?expo)",
  message: "src/features holds pure functions and imports no React, Redux or Expo module.",
};

function restrictImports(files, patterns) {
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

function restrictLayerImports(layer, layerIndex) {
  const upperLayerImports = LAYERS.slice(0, layerIndex).map((upperLayer) => ({
    regex: `^@/${upperLayer}/(?!routeNames)`,
    message: `src/${layer} must not import src/${upperLayer}.`,
  }));
  const frameworkImports = layer === "features" ? [FRAMEWORK_IMPORTS] : [];
  return restrictImports(
    [`src/${layer}/**`],
    [...upperLayerImports, ...frameworkImports, FIREBASE_IMPORTS, SERVICE_IMPORTS, PARENT_IMPORTS],
  );
}

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "test-results/", "playwright-report/"]),
  expoConfig,
  {
    settings: {
      "import/ignore": ["node_modules"],
      "import/internal-regex": "^@/",
      "import/resolver": { typescript: { project: "jsconfig.json" } },
    },
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "prefer-const": "error",
      "max-lines": ["error", 300],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "import/named": "error",
      "no-shadow": "error",
    },
  },
  restrictImports(["index.js", "src/**", "functions/**"], [TOOLING_IMPORTS]),
  ...LAYERS.map(restrictLayerImports),
  {
    files: ["*.js", "{bench,dev,functions,plugins,scripts,test}/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/**", "bench/screens/**"], languageOptions: { globals: globals.jest } },
]);
