const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

/** AsyncStorage is a database. The session token is in shared preferences, which stay excluded. */
const INCLUDE_RULE = '<include domain="database" path="."/>';

const RULE_FILES = [
  {
    // Android 11 and earlier.
    attribute: "android:fullBackupContent",
    name: "backup_rules",
    xml: `<full-backup-content>${INCLUDE_RULE}</full-backup-content>`,
  },
  {
    attribute: "android:dataExtractionRules",
    name: "data_extraction_rules",
    xml: `<data-extraction-rules>
  <cloud-backup>${INCLUDE_RULE}</cloud-backup>
  <device-transfer>${INCLUDE_RULE}</device-transfer>
</data-extraction-rules>`,
  },
];

/** @type {import("expo/config-plugins").Mod} */
async function writeRuleFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await mkdir(directory, { recursive: true });
  for (const { name, xml } of RULE_FILES) await writeFile(path.join(directory, `${name}.xml`), xml);
  return config;
}

/** @type {import("expo/config-plugins").Mod} */
function setManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, name } of RULE_FILES) application.$[attribute] = `@xml/${name}`;
  return config;
}

/**
 * Includes AsyncStorage in Android's cloud backup and device transfer.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withAndroidBackup(config) {
  const configWithFiles = withDangerousMod(config, ["android", writeRuleFiles]);
  return withAndroidManifest(configWithFiles, setManifestAttributes);
};
