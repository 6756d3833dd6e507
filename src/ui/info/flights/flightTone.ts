import type { FlightStatus } from '@/core/contract/info';
import { getEffectiveStatus, type Flight } from '@/core/info/flights';
import type { TagTone } from '@/ui/components/Tag';

const STATUS_TONES: Partial<Record<FlightStatus, TagTone>> = {
  delayed: 'caution',
  landed: 'gain',
  atGate: 'gain',
  cancelled: 'loss',
};

export function getFlightTone(flight: Flight): TagTone | undefined {
  return STATUS_TONES[getEffectiveStatus(flight)];
}
