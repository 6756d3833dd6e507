import type { ExpoConfig } from 'expo/config';

import { COLLECTED_DATA, type DataCategory } from '../src/core/account/collectedData.ts';

/** The suffixes of Apple's `NSPrivacyCollectedDataType` values. */
const APPLE_DATA_TYPES: Record<DataCategory, string[]> = {
  contactInfo: ['Name', 'EmailAddress', 'PhoneNumber'],
  userContent: ['OtherUserContent', 'OtherFinancialInfo', 'CustomerSupport'],
  identifiers: ['UserID', 'DeviceID'],
  purchases: ['PurchaseHistory'],
  location: ['PreciseLocation'],
};

/** The reasons that React Native, AsyncStorage and the Expo modules give for restricted APIs. */
const API_REASONS: Record<string, string[]> = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1', '85F4.1'],
};

export const privacyManifest: NonNullable<ExpoConfig['ios']>['privacyManifests'] = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: COLLECTED_DATA.flatMap(({ category, isLinked }) =>
    APPLE_DATA_TYPES[category].map((dataType) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: isLinked,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
  ),
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
