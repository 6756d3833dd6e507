import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaxiType } from '@/core/contract/vehicle';
import type { OpenState } from '@/core/info/openingHours';
import { Tag } from '@/ui/components/Tag';

import { useInfoFormats } from '../useInfoFormats';

const OPEN_STATE_TONES = {
  open: 'gain',
  closed: 'loss',
  suspended: 'loss',
  unknown: 'quiet',
} as const;

export function OpenStateTag({ state, now }: { state: OpenState; now: number }): ReactElement {
  const { t } = useTranslation();
  const { formatComingTime } = useInfoFormats();
  const { status, changesAt, isAlwaysOpen } = state;
  const label =
    changesAt === null
      ? t(`places.openStates.${isAlwaysOpen ? 'always' : status}`)
      : t(status === 'open' ? 'places.openUntil' : 'places.opensAt', {
          time: formatComingTime(changesAt, now),
        });
  return <Tag label={label} tone={OPEN_STATE_TONES[status]} />;
}

export function TaxiTypeTags({ taxiTypes }: { taxiTypes: readonly TaxiType[] }): ReactElement[] {
  const { t } = useTranslation();
  return taxiTypes.map((type) => (
    <Tag key={type} label={t(`vehicles.types.${type}`)} tone={type} />
  ));
}
