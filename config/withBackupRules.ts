import { cp } from 'node:fs/promises';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const RULES_NAME = 'data_extraction_rules';

/** From Android 12, `allowBackup: false` stops cloud backups but not a phone-to-phone transfer. */
export function withBackupRules(config: ExpoConfig): ExpoConfig {
  const configWithRulesFile = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, `config/${RULES_NAME}.xml`),
        path.join(platformProjectRoot, `app/src/main/res/xml/${RULES_NAME}.xml`),
      );
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithRulesFile, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return modConfig;
  });
}
