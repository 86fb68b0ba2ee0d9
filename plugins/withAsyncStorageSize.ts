import {
  AndroidConfig,
  type ConfigPlugin,
  withGradleProperties,
} from "expo/config-plugins";

/**
 * A limit, not an allocation. Android's default is 6 MB; 18,000 active assignments at an
 * estimated 10 KB each need 180 MB, and 30 days of closed ones about as much again.
 */
const MAX_DATABASE_SIZE_MB = 1024;

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults =
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        gradleConfig.modResults,
        "AsyncStorage_db_size_in_MB",
        String(MAX_DATABASE_SIZE_MB),
      );
    return gradleConfig;
  });

export default withAsyncStorageSize;
