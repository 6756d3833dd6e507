import { useCallback, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDriver, useRecords } from '@/hooks/useServices';
import { LoadFailure, Spinner } from '@/ui/components/BlankSlate';

/** Shows its children once older records are loaded, so that a partial list never looks whole. */
export function HistoryGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { records } = useDriver();
  const history = useRecords((state) => state.history);
  // A rejection shows as `history: 'failed'`.
  const loadHistory = useCallback(
    () => void records.loadHistory().catch(() => undefined),
    [records],
  );
  useEffect(loadHistory, [loadHistory]);

  if (history === 'failed')
    return <LoadFailure message={t('sync.historyFailed')} onRetry={loadHistory} />;
  return history === 'loaded' ? children : <Spinner />;
}
