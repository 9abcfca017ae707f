/** Native settings that the app config has no key for. */
import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** expo-notifications adds the entitlement for remote notifications, and ours are all local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** expo-task-manager adds background fetch, which the location task does not use. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

/** Android 8 and older allow cleartext by default. The debug manifest overrides this, for Metro. */
const withoutCleartext: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return modConfig;
  });

/** The app can grant a shared image only to the apps that it is allowed to see. */
const withShareQuery: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const action = [{ $: { 'android:name': 'android.intent.action.SEND' } }];
    const data = [{ $: { 'android:mimeType': 'image/png' } }];
    modConfig.modResults.manifest.queries.push({ intent: [{ action, data }] });
    return modConfig;
  });

const withNativeSettings: ConfigPlugin = (config) =>
  withPlugins(config, [
    withoutPushEntitlement,
    withoutBackgroundFetch,
    withoutCleartext,
    withShareQuery,
  ]);

export default withNativeSettings;
