import { useLocalSearchParams } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecords } from '@/hooks/useServices';
import { BlankSlate } from '@/ui/components/BlankSlate';
import { Page } from '@/ui/components/Page';
import { ShiftEditor } from '@/ui/shifts/ShiftEditor';
import { HistoryGate } from '@/ui/sync/HistoryGate';

export default function ShiftRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const shift = useRecords((state) => state.shifts.find((candidate) => candidate.id === id));
  if (shift) return <ShiftEditor shift={shift} />;
  return (
    <Page title={t('shifts.title')}>
      <HistoryGate>
        <BlankSlate icon={NotebookText} message={t('shifts.missing')} />
      </HistoryGate>
    </Page>
  );
}
