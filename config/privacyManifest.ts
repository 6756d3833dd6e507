import type { ExpoConfig } from 'expo/config';

import type { CollectedData } from '../src/core/account/collectedData.ts';

/** Makes any difference from the Privacy screen's categories, or their linking, a type error. */
type Declarations = {
  [Data in CollectedData as Data['category']]: {
    isLinked: Data['isLinked'];
    /** Suffixes of Apple's `NSPrivacyCollectedDataType` values. */
    dataTypes: string[];
  };
};

const DECLARATIONS: Declarations = {
  contactInfo: { isLinked: true, dataTypes: ['Name', 'EmailAddress', 'PhoneNumber'] },
  userContent: {
    isLinked: true,
    dataTypes: ['OtherUserContent', 'OtherFinancialInfo', 'CustomerSupport'],
  },
  identifiers: { isLinked: true, dataTypes: ['UserID', 'DeviceID'] },
  purchases: { isLinked: true, dataTypes: ['PurchaseHistory'] },
  location: { isLinked: false, dataTypes: ['PreciseLocation'] },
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
  NSPrivacyCollectedDataTypes: Object.values(DECLARATIONS).flatMap(({ isLinked, dataTypes }) =>
    dataTypes.map((dataType) => ({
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
