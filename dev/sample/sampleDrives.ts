import type { Fix } from '@/core/trip/fix';

import { generateDrive, offsetPosition } from './drive';
import { createSeededRandom } from './random';

const MONG_KOK = { lat: 22.3193, lng: 114.1694 };

function generateHarbourDrive(): Fix[] {
  return generateDrive(MONG_KOK, [
    { to: { lat: 22.3095, lng: 114.1713 }, durationS: 130 },
    { durationS: 70 },
    { to: { lat: 22.3055, lng: 114.1795 }, durationS: 90 },
    { durationS: 100 },
    { to: { lat: 22.3002, lng: 114.1804 }, durationS: 70 },
    { to: { lat: 22.284, lng: 114.1824 }, durationS: 120, isCovered: true },
    { to: { lat: 22.2803, lng: 114.1765 }, durationS: 60 },
    { durationS: 30 },
    { to: { lat: 22.2805, lng: 114.1655 }, durationS: 90 },
  ]);
}

function generateParkedDrift(): Fix[] {
  const { nextInt } = createSeededRandom(1);
  return generateDrive(MONG_KOK, [{ durationS: 600 }]).map((fix) => ({
    ...fix,
    ...offsetPosition(fix, nextInt(-20, 20), nextInt(-20, 20)),
    accuracyM: 30,
    speedMps: null,
  }));
}

export const SAMPLE_DRIVES: Record<string, () => Fix[]> = {
  'Mong Kok to Admiralty': generateHarbourDrive,
  'Parked among towers': generateParkedDrift,
};
