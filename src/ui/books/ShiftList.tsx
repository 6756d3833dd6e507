import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { groupShiftsByDay, OVERVIEW_UNITS, type OverviewUnit } from '@/core/books/overview';
import { getPeriod, isInPeriod, type Period } from '@/core/periods';
import { formatIsoDate, toInstant, type Instant } from '@/core/time';
import { useDriver } from '@/hooks/useServices';
import { BlankSlate, Spinner } from '@/ui/components/BlankSlate';
import { OptionGroup } from '@/ui/components/OptionGroup';
import { HistoryGate } from '@/ui/sync/HistoryGate';
import { UnreadableNotice } from '@/ui/sync/UnreadableNotice';
import { UploadIndicator } from '@/ui/sync/UploadIndicator';
import { gap } from '@/ui/theme';

import { GoalCard } from './GoalCard';
import { OverviewCard } from './OverviewCard';
import { ShiftDay } from './ShiftDay';
import { useOverview } from './useOverview';
import { useSavedShiftEffect } from './useSavedShiftEffect';

function EmptyPeriod(): ReactElement {
  const { t } = useTranslation();
  const isDownloading = useStore(
    useDriver().sync,
    (state) => state.isRestoring && !state.hasFailed,
  );
  if (isDownloading) return <Spinner />;
  return (
    <BlankSlate
      icon={NotebookText}
      title={t('shifts.emptyTitle')}
      message={t('shifts.emptyMessage')}
    />
  );
}

interface ShiftListProps {
  period: Period;
  now: number;
  workingDayTime: number;
  onChangePeriod(period: Period): void;
}

/** A period's overview, then its shifts by day. Selecting a bar narrows the shifts to that bar. */
export function ShiftList({
  period,
  now,
  workingDayTime,
  onChangePeriod,
}: ShiftListProps): ReactElement {
  const { t } = useTranslation();
  const [selectedStartAt, setSelectedStartAt] = useState<Instant | null>(null);
  const overview = useOverview(period, now);
  const selected = overview?.subperiods.find((part) => part.period.startAt === selectedStartAt);
  const days = groupShiftsByDay((selected ?? overview)?.shifts ?? []);
  const isCurrentMonth = period.unit === 'month' && isInPeriod(toInstant(workingDayTime), period);

  function changePeriod(nextPeriod: Period): void {
    setSelectedStartAt(null);
    onChangePeriod(nextPeriod);
  }

  // A saved shift that stayed out of sight would look lost, and be added a second time.
  useSavedShiftEffect(({ startAt }) => {
    if (!isInPeriod(startAt, selected?.period ?? period))
      changePeriod(getPeriod(period.unit, startAt));
  });

  const header = (
    <View style={styles.header}>
      <OptionGroup
        label={t('shifts.title')}
        hidesLabel
        columnCount={OVERVIEW_UNITS.length}
        options={OVERVIEW_UNITS}
        getLabel={(unit) => t(unit === 'taxYear' ? 'books.taxYear' : `shifts.${unit}`)}
        value={period.unit as OverviewUnit}
        onChange={(unit) => changePeriod(getPeriod(unit, workingDayTime))}
      />
      <UploadIndicator />
      <UnreadableNotice />
      {overview ? (
        <OverviewCard
          overview={overview}
          selected={selected}
          now={now}
          onSelect={setSelectedStartAt}
          onChangePeriod={changePeriod}
        />
      ) : (
        <HistoryGate />
      )}
      {overview && isCurrentMonth && (
        <GoalCard monthShifts={overview.shifts} workingDayTime={workingDayTime} />
      )}
    </View>
  );

  return (
    <FlatList
      testID="shift-list"
      data={days}
      keyExtractor={([shift]) => formatIsoDate(shift.startAt)}
      renderItem={({ item, index }) => (
        <ShiftDay
          shifts={item}
          now={now}
          isFirst={index === 0}
          isLast={index === days.length - 1}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={overview ? <EmptyPeriod /> : undefined}
      initialNumToRender={7}
      windowSize={7}
      // The goal dialog is a descendant, and its Save must work with the keyboard open.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: gap.lg, paddingBottom: gap.lg },
  header: { gap: gap.md, paddingBottom: gap.md },
});
