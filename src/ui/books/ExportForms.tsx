import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatHkd } from '@/core/money';
import { getPeriod, type Period } from '@/core/periods';
import { selectShiftsInPeriod, sumShifts } from '@/core/shifts/totals';
import { toInstant, toMillis } from '@/core/time';
import { useDriver, useRecords } from '@/hooks/useServices';
import type { ExportOptions } from '@/services/books';
import { Card, Divider } from '@/ui/components/Card';
import { DateTimeInput } from '@/ui/components/DateTimeInput';
import { FigureLine } from '@/ui/components/FigureLine';
import { Typography } from '@/ui/components/Typography';
import { TotalsBreakdown } from '@/ui/shifts/TotalsBreakdown';
import { HistoryGate } from '@/ui/sync/HistoryGate';

import { ExportButton } from './ExportButton';
import { PeriodStepper } from './PeriodStepper';

interface ExportPreviewProps {
  range: Pick<Period, 'startAt' | 'endAt'>;
  now: number;
  description: string;
  label: string;
  onExport(options: ExportOptions): Promise<void>;
}

/** The totals that the file will hold, and the button that shares it. */
function ExportPreview({
  range,
  now,
  description,
  ...buttonProps
}: ExportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const shifts = selectShiftsInPeriod(
    useRecords((state) => state.shifts),
    range,
  );
  const totals = sumShifts(shifts, now);
  return (
    <>
      <Card>
        {shifts.length === 0 ? (
          <Typography color="quiet">{t('exporting.noShifts')}</Typography>
        ) : (
          <>
            <TotalsBreakdown totals={totals} />
            <Divider />
            <FigureLine
              label={`${t('shifts.net')} · ${t('books.shiftCount', { count: shifts.length })}`}
              figure={formatHkd(totals.netHkd)}
              testID="export-net"
            />
          </>
        )}
      </Card>
      <Typography color="quiet">{description}</Typography>
      <View style={styles.action}>
        <ExportButton {...buttonProps} disabled={shifts.length === 0} />
      </View>
    </>
  );
}

interface ExportFormProps {
  /** The period that the Shift list was showing. */
  initialPeriod: Period;
  now: number;
}

export function CsvExportForm({ initialPeriod, now }: ExportFormProps): ReactElement {
  const { t } = useTranslation();
  const { books } = useDriver();
  const [firstDayAt, setFirstDayAt] = useState(initialPeriod.startAt);
  const [lastDayAt, setLastDayAt] = useState(toInstant(toMillis(initialPeriod.endAt) - 1));
  const range = {
    startAt: getPeriod('day', firstDayAt).startAt,
    endAt: getPeriod('day', lastDayAt).endAt,
  };
  return (
    <>
      <DateTimeInput
        isDateOnly
        label={t('exporting.from')}
        value={firstDayAt}
        onChange={setFirstDayAt}
      />
      <DateTimeInput
        isDateOnly
        label={t('exporting.to')}
        value={lastDayAt}
        onChange={setLastDayAt}
        error={range.endAt <= range.startAt ? t('exporting.endBeforeStart') : undefined}
      />
      <HistoryGate since={range.startAt}>
        <ExportPreview
          range={range}
          now={now}
          description={t('exporting.csvDescription')}
          label={t('exporting.shareCsv')}
          onExport={(options) => books.shareShiftsCsv(range, options)}
        />
      </HistoryGate>
    </>
  );
}

export function TaxSummaryForm({ initialPeriod, now }: ExportFormProps): ReactElement {
  const { t } = useTranslation();
  const { books } = useDriver();
  const [taxYear, setTaxYear] = useState(getPeriod('taxYear', initialPeriod.startAt));
  return (
    <>
      <PeriodStepper label={t('books.taxYear')} period={taxYear} now={now} onChange={setTaxYear} />
      <HistoryGate since={taxYear.startAt}>
        <ExportPreview
          range={taxYear}
          now={now}
          description={t('exporting.pdfDescription')}
          label={t('exporting.sharePdf')}
          onExport={(options) => books.shareTaxSummary(taxYear, options)}
        />
      </HistoryGate>
    </>
  );
}

const styles = StyleSheet.create({ action: { marginTop: 'auto' } });
