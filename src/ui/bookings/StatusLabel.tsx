import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Booking } from '@/core/contract/booking';

import { IconCaption } from './IconCaption';

const LOOKS = {
  upcoming: { color: 'quiet' },
  done: { color: 'gain', icon: Check },
  cancelled: { color: 'loss', icon: X },
} as const;

export function StatusLabel({ status }: Pick<Booking, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <IconCaption text={t(`bookings.statuses.${status}`)} {...LOOKS[status]} />;
}
