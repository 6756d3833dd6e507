import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDriver, useRecords } from '@/hooks/useServices';
import { Notice } from '@/ui/components/Notice';
import { useAction } from '@/ui/interaction/useAction';

export function UnreadableNotice(): ReactElement | null {
  const { t } = useTranslation();
  const count = useRecords((state) => state.unreadableCount);
  const { records } = useDriver();
  const dismissNotice = useAction(records.dismissUnreadable);
  if (count === 0) return null;
  return (
    <Notice
      message={t('sync.unreadable', { count })}
      action={{ label: t('common.ok'), onPress: dismissNotice.run }}
    />
  );
}
