import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isLiveBooking } from '@/core/contract/booking';
import { isVisibleShift } from '@/core/shifts/totals';
import { formatClockTime, type Instant } from '@/core/time';
import { getEntryKey, type Entry } from '@/db/entries';
import { useFormats } from '@/hooks/useFormats';
import { useRecords } from '@/hooks/useServices';
import { Divider } from '@/ui/components/Card';
import { MenuItem } from '@/ui/components/MenuItem';
import { Typography } from '@/ui/components/Typography';

const MAX_LISTED_COUNT = 20;

/** What identifies the record to the driver, and the page that edits it. Null for a tombstone. */
function locateRecord(
  { kind, record }: Entry,
  formatTime: (time: Instant) => string,
): { detail: string; path: string } | null {
  switch (kind) {
    case 'profile':
      return { detail: record.displayName, path: '/profile/edit' };
    case 'vehicle':
      return record.deletedAt ? null : { detail: record.plate, path: `/vehicle/${record.id}/edit` };
    case 'shift':
      return isVisibleShift(record)
        ? { detail: formatTime(record.startAt), path: `/shift/${record.id}` }
        : null;
    case 'booking':
      return isLiveBooking(record)
        ? { detail: formatTime(record.pickupAt), path: `/booking/${record.id}` }
        : null;
  }
}

function RefusedRecord({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const kind = t(`upload.kinds.${entry.kind}`);
  const location = locateRecord(entry, (time) => `${formatDate(time)} ${formatClockTime(time)}`);
  if (!location) return <Typography variant="strong">{t('upload.deleted', { kind })}</Typography>;
  return (
    <MenuItem
      title={kind}
      detail={location.detail}
      onPress={() => router.navigate(location.path)}
    />
  );
}

export function RefusedRecords(): ReactElement | null {
  const { t } = useTranslation();
  const entries = useRecords((state) => state.unsentEntries).filter(
    ({ upload }) => upload === 'refused',
  );
  if (entries.length === 0) return null;
  return (
    <>
      <Divider />
      <Typography color="loss">{t('upload.refused', { count: entries.length })}</Typography>
      {entries.slice(0, MAX_LISTED_COUNT).map((entry) => (
        <RefusedRecord key={getEntryKey(entry)} entry={entry} />
      ))}
    </>
  );
}
