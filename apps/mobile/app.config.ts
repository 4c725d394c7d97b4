import type { ConfigContext, ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const DEFAULT_API_URL = 'http://127.0.0.1:4000';

/** Mods run only when a native project is generated, so `expo export` and Jest still work without API_URL. */
const withHttpsRequired: ConfigPlugin<string> = (config, apiUrl) => {
  function requireHttps<T>(mod: T): T {
    if (!apiUrl.startsWith('https://')) throw new Error(`API_URL must be an https URL, but is "${apiUrl}".`);
    return mod;
  }
  return withInfoPlist(withAndroidManifest(config, requireHttps), requireHttps);
};

/** The UI is German only, so a right-to-left system locale must not mirror the layout. */
const withRtlDisabled: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'false';
    return mod;
  });

const EXCLUDE_DOCUMENTS_FROM_BACKUP = `\
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documents.setResourceValues(resourceValues)`;

/**
 * Downloads are stored in Documents, because iOS purges the cache directory when storage is low. They can be
 * downloaded again, so they are excluded from the iCloud backup. expo-file-system has no API for that.
 */
const withDocumentsExcludedFromBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'exclude-documents-from-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_FROM_BACKUP,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default function createConfig({ config }: ConfigContext): ExpoConfig {
  const apiUrl = (process.env.API_URL || DEFAULT_API_URL).replace(/\/$/, '');
  return withPlugins({ ...(config as ExpoConfig), extra: { apiUrl } }, [
    [withHttpsRequired, apiUrl],
    withRtlDisabled,
    withDocumentsExcludedFromBackup,
  ]);
}
