const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
} = require('expo/config-plugins');

// expo-sqlite keeps its files in `files/SQLite`, and the photos are in the documents directory.
// A rule set with includes covers nothing else, which leaves out expo-secure-store's preferences:
// their Keystore keys stay on the old phone.
const TRANSFERRED_DIRECTORIES = ['SQLite', 'photos', 'thumbnails'];
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function formatIncludes(attributes = '') {
  return TRANSFERRED_DIRECTORIES.map(
    (path) => `<include domain="file" path="${path}"${attributes} />`,
  ).join('\n    ');
}

/** Android 12 and later. */
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${BACKUP_DOMAINS.map((domain) => `<exclude domain="${domain}" path="." />`).join('\n    ')}
  </cloud-backup>
  <device-transfer>
    ${formatIncludes()}
  </device-transfer>
</data-extraction-rules>
`;

/** Android 9 to 11. */
const TRANSFER_ONLY_RULES = `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
    ${formatIncludes(' requireFlags="deviceToDeviceTransfer"')}
</full-backup-content>
`;

/** Android 8 and earlier ignore `requireFlags` and would upload the included files. */
const NO_BACKUP_RULES = `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
    ${BACKUP_DOMAINS.map((domain) => `<exclude domain="${domain}" path="." />`).join('\n    ')}
</full-backup-content>
`;

const RESOURCES = [
  ['xml', 'order_book_extraction_rules.xml', EXTRACTION_RULES],
  ['xml', 'order_book_backup_rules.xml', NO_BACKUP_RULES],
  ['xml-v28', 'order_book_backup_rules.xml', TRANSFER_ONLY_RULES],
];

function withICloudContainer(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    const containerIds = [`iCloud.${modConfig.ios.bundleIdentifier}`];
    Object.assign(modConfig.modResults, {
      'com.apple.developer.icloud-container-identifiers': containerIds,
      'com.apple.developer.ubiquity-container-identifiers': containerIds,
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      // EAS passes this to Xcode, which cannot export an internal (ad hoc) build without it.
      'com.apple.developer.icloud-container-environment': 'Production',
    });
    return modConfig;
  });
}

function withBackupAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:fullBackupContent': '@xml/order_book_backup_rules',
      'android:dataExtractionRules': '@xml/order_book_extraction_rules',
    });
    return modConfig;
  });
}

function withBackupRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceRoot = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res');
      for (const [directory, fileName, content] of RESOURCES) {
        await mkdir(join(resourceRoot, directory), { recursive: true });
        await writeFile(join(resourceRoot, directory, fileName), content);
      }
      return modConfig;
    },
  ]);
}

/**
 * Gives iOS its iCloud Drive container. On Android, keeps the order book out of Google's cloud
 * backup and includes it in a device-to-device transfer. expo-secure-store's plugin must have
 * `configureAndroidBackup: false`.
 */
module.exports = function withOrderBookStorage(config) {
  return withBackupRuleFiles(withBackupAttributes(withICloudContainer(config)));
};
