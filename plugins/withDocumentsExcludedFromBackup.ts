import {
  CodeGenerator,
  type ConfigPlugin,
  withAppDelegate,
} from "expo/config-plugins";

const SWIFT_SOURCE = `    do {
      var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup failed: %@", error.localizedDescription)
    }`;

/** Keeps unsent photos out of iCloud backups, which expo-file-system has no call for. */
const withDocumentsExcludedFromBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (appDelegateConfig) => {
    appDelegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "exclude-documents-from-backup",
      src: appDelegateConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunching/,
      offset: 0,
      comment: "//",
    }).contents;
    return appDelegateConfig;
  });

export default withDocumentsExcludedFromBackup;
