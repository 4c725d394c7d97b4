import type { ConfigContext, ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const DEFAULT_API_URL = 'http://127.0.0.1:4000';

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
    withRtlDisabled,
    withDocumentsExcludedFromBackup,
  ]);
}
