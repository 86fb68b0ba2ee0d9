import {
  type ConfigPlugin,
  withEntitlementsPlist,
  withInfoPlist,
} from "expo/config-plugins";

/**
 * Removes the push entitlement of expo-notifications and the background fetch mode of
 * expo-task-manager, which the app does not use. List it first: mods run in reverse order.
 */
const withoutUnusedCapabilities: ConfigPlugin = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    const { modResults } = modConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter(
      (mode) => mode !== "fetch",
    );
    return modConfig;
  });
};

export default withoutUnusedCapabilities;
