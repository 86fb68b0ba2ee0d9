import { type ConfigPlugin, withAppBuildGradle } from "expo/config-plugins";

const APPLY_STATEMENT = 'apply from: "../../plugins/release.gradle"';

/** Appended last, so that release.gradle overrides the template's settings. */
const withAndroidReleaseBuild: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(APPLY_STATEMENT)) {
      gradleConfig.modResults.contents += `\n${APPLY_STATEMENT}\n`;
    }
    return gradleConfig;
  });

export default withAndroidReleaseBuild;
