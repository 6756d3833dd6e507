import type { TFunction } from 'i18next';

import {
  MAX_DISTANCE_KM,
  MAX_HIRE_HOURS,
  MAX_WAITING_MIN,
  type ParsedInput,
} from '@/core/fares/inputs';

/** The error beside a calculator's field. A field that is still empty has none. */
export function describeProblem(t: TFunction, parsed: ParsedInput | undefined): string | undefined {
  if (!parsed || parsed.ok) return undefined;
  switch (parsed.problem) {
    case 'required':
      return undefined;
    case 'distanceRange':
      return t('fares.distanceRange', { max: MAX_DISTANCE_KM });
    case 'waitingRange':
      return t('fares.waitingRange', { max: MAX_WAITING_MIN });
    case 'hoursRange':
      return t('rideHail.hoursRange', { max: MAX_HIRE_HOURS });
    default:
      return t(`problems.${parsed.problem}`);
  }
}
