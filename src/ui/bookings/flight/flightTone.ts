import { getEffectiveStatus, type Flight } from '@/core/info/flights';
import type { TagTone } from '@/ui/components/Tag';

const TONES: Partial<Record<Flight['status'], TagTone>> = {
  delayed: 'caution',
  cancelled: 'loss',
  landed: 'gain',
  atGate: 'gain',
};

export function getFlightTone(flight: Flight): TagTone {
  return TONES[getEffectiveStatus(flight)] ?? 'quiet';
}
