const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require("expo/config-plugins");

const resource = "no_transfer";

const everything = {
  exclude: ["root", "file", "database", "sharedpref", "external"].map((domain) => ({
    $: { domain, path: "." },
  })),
};

function withRulesFile(config) {
  return withDangerousMod(config, [
    "android",
    async (android) => {
      const folder = await AndroidConfig.Paths.getResourceFolderAsync(android.modRequest.projectRoot);
      await XML.writeXMLAsync({
        path: path.join(folder, "xml", `${resource}.xml`),
        xml: { "data-extraction-rules": { "cloud-backup": everything, "device-transfer": everything } },
      });
      return android;
    },
  ]);
}

/**
 * From Android 12, `allowBackup: false` no longer stops a phone-to-phone transfer. That would leave two tills with
 * one device id and one queue.
 */
module.exports = function withNoTransfer(config) {
  return withAndroidManifest(withRulesFile(config), (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${resource}`;
    return manifest;
  });
};
