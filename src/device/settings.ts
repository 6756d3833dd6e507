import Constants from 'expo-constants';

interface BuildSettings {
  apiUrl?: string;
  appleServicesId?: string;
  hasGoogleMapsKey?: boolean;
}

/** The `extra` of app.config.ts. */
export const buildSettings: BuildSettings = Constants.expoConfig?.extra ?? {};
