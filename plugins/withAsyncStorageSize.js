const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "100" };

/** Raises Android's AsyncStorage limit from 6 MB. Five years of one dog's entries take about 15 MB. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== PROPERTY.key),
      PROPERTY,
    ];
    return gradleConfig;
  });
};
