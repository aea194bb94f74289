// Exports the production bundles and checks their size and contents. Run it with `npm run check:bundles`.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const PLATFORMS = ["ios", "android"];
// Applies to a build with a source map. Without one, Hermes keeps its debug information in the bytecode.
const MAX_BYTECODE_BYTES = 7_000_000;
// A source map lists paths from the project root, with a leading slash.
const ENTRY_SOURCE = "/index.js";
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|bench)\//;

const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, "utf8"));
const formatMegabytes = (byteCount) => `${(byteCount / 1_000_000).toFixed(2)} MB`;

function exportBundles({ outputDirectory, cacheDirectory }) {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  const exportArguments = ["export", ...platformArguments, "--source-maps", "--output-dir", outputDirectory];
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...exportArguments], {
    cwd: path.join(__dirname, ".."),
    stdio: "inherit",
    env: {
      ...process.env,
      // Metro caches files under os.tmpdir() with EXPO_PUBLIC_* values inlined. A separate cache keeps
      // the placeholders out of later builds.
      TMPDIR: cacheDirectory,
      TEMP: cacheDirectory,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_FIREBASE_API_KEY: "placeholder-api-key",
      EXPO_PUBLIC_FIREBASE_PROJECT_ID: "placeholder-project-id",
      EXPO_PUBLIC_FIREBASE_APP_ID: "placeholder-app-id",
    },
  });
}

function readBundle(outputDirectory, platform) {
  const { fileMetadata } = readJson(path.join(outputDirectory, "metadata.json"));
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  return { byteCount: fs.statSync(bundlePath).size, sources: readJson(`${bundlePath}.map`).sources };
}

function findBundleErrors({ byteCount, sources }) {
  const errors = sources
    .filter((source) => TOOLING_SOURCE_PATTERN.test(source))
    .map((source) => `the bundle contains ${source}`);
  if (!sources.includes(ENTRY_SOURCE)) errors.push(`the source map does not list ${ENTRY_SOURCE}`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    errors.push(`the bytecode (${byteCount} bytes) exceeds the limit of ${MAX_BYTECODE_BYTES} bytes`);
  }
  return errors;
}

function checkBundles(temporaryDirectory) {
  const outputDirectory = path.join(temporaryDirectory, "export");
  exportBundles({ outputDirectory, cacheDirectory: temporaryDirectory });
  for (const platform of PLATFORMS) {
    const bundle = readBundle(outputDirectory, platform);
    console.log(`${platform}: ${formatMegabytes(bundle.byteCount)} of Hermes bytecode`);
    for (const error of findBundleErrors(bundle)) {
      console.error(`${platform}: ${error}`);
      process.exitCode = 1;
    }
  }
}

const workDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "wagday-bundles-"));
try {
  checkBundles(workDirectory);
} finally {
  fs.rmSync(workDirectory, { recursive: true });
}
