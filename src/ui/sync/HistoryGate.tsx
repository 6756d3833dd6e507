import { useCallback, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toMillis, type Time } from '@/core/time';
import { useDriver, useRecords } from '@/hooks/useServices';
import { LoadFailure, Spinner } from '@/ui/components/BlankSlate';

interface HistoryGateProps {
  /** Waits only for the shifts that started at or after this time. */
  since?: Time;
}

/** Shows its children once older records are loaded, so that a partial list never looks whole. */
export function HistoryGate({
  since = -Infinity,
  children,
}: PropsWithChildren<HistoryGateProps>): ReactNode {
  const { t } = useTranslation();
  const { records } = useDriver();
  const history = useRecords((state) => state.history);
  const isComplete = useRecords((state) => state.completeSince <= toMillis(since));
  // A rejection shows as `history: 'failed'`.
  const loadHistory = useCallback(
    () => void records.loadHistory().catch(() => undefined),
    [records],
  );
  useEffect(loadHistory, [loadHistory]);

  if (isComplete) return children;
  if (history === 'failed')
    return <LoadFailure message={t('sync.historyFailed')} onRetry={loadHistory} />;
  return <Spinner />;
}
