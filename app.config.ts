import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withEntitlementsPlist, withGradleProperties } from 'expo/config-plugins';
import { z } from 'zod';

/** Android's default is 6 MB, which offline History would outgrow. */
const ASYNC_STORAGE_LIMIT_MB = 200;

function withAsyncStorageLimit(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_LIMIT_MB),
    );
    return gradleConfig;
  });
}

/** expo-notifications adds the push entitlement, which local reminders do not need. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

/** Extends app.json for a release build. The dev entry has its own config in dev/. */
export default function buildConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!z.url({ protocol: /^https$/ }).safeParse(apiUrl).success) {
    throw new Error(
      `A release build needs EXPO_PUBLIC_API_URL to be the API's https:// address; it is ${apiUrl ? `"${apiUrl}"` : 'not set'}.`,
    );
  }
  return withoutPushEntitlement(withAsyncStorageLimit(config));
}
