import { Platform } from 'react-native';

import type { InfoPorts } from '@/services/info/ports';

import { buildSettings } from '../settings';
import { createPush } from './push';
import { SystemPlaceMap } from './SystemPlaceMap';

export function createInfoPorts(): InfoPorts {
  // Google's map view crashes without an API key. Apple's needs none.
  const canDrawMap = Platform.OS === 'ios' || buildSettings.hasGoogleMapsKey;
  return { push: createPush(), PlaceMap: canDrawMap ? SystemPlaceMap : null };
}
