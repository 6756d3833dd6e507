import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecords } from '@/hooks/useServices';
import { Notice } from '@/ui/components/Notice';

export function UnreadableNotice(): ReactElement | null {
  const { t } = useTranslation();
  const count = useRecords((state) => state.unreadableCount);
  return count > 0 ? <Notice message={t('sync.unreadable', { count })} /> : null;
}
