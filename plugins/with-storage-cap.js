const { withGradleProperties } = require("expo/config-plugins");

const key = "AsyncStorage_db_size_in_MB";

/** A ceiling, not an allocation: 20,000 pending sales of 10 KB each, and the acknowledged ones beside them. */
const cap_mb = 256;

/** Raises Android's 6 MB cap on AsyncStorage, which a busy till with no signal would fill in a weekend. */
module.exports = function withStorageCap(config) {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.key !== key),
      { type: "property", key, value: String(cap_mb) },
    ];
    return gradle;
  });
};
