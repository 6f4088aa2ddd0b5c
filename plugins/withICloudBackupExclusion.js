// Excludes Documents, which holds the database and the media, from iOS device backups at every launch.
const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The first statement of application(_:didFinishLaunchingWithOptions:). mergeContents throws if no line matches.
const ANCHOR_PATTERN = /let delegate = ReactNativeDelegate\(\)/;

const SWIFT_SOURCE = `    do {
      var documentsURL = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsURL.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on Documents failed: %@", error.localizedDescription)
    }`;

module.exports = function withICloudBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'icloud-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: ANCHOR_PATTERN,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
