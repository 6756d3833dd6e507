import { useTranslation } from 'react-i18next';

import { getEffectiveStatus, type Flight } from '@/core/info/flights';
import { formatClockTime } from '@/core/time';

/** Returns a formatter for a flight's status with its latest time, such as `Delayed to 23:55`. */
export function useFlightStatusLabel(): (flight: Flight) => string {
  const { t } = useTranslation();
  return (flight) => {
    const status = getEffectiveStatus(flight);
    if (
      !flight.estimatedAt ||
      status === 'scheduled' ||
      status === 'cancelled' ||
      status === 'unknown'
    ) {
      return t(`flights.status.${status}`);
    }
    return t(`flights.timedStatus.${status}`, { time: formatClockTime(flight.estimatedAt) });
  };
}
