import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shift } from '@/core/contract/shift';
import { formatHkd } from '@/core/money';
import { getPeriod, type Period } from '@/core/periods';
import { selectShiftsInPeriod, sumShifts } from '@/core/shifts/totals';
import { toInstant, toMillis } from '@/core/time';
import { useDriver, useRecords } from '@/hooks/useServices';
import type { ExportOptions } from '@/services/books';
import { Card, Divider } from '@/ui/components/Card';
import { DateTimeInput } from '@/ui/components/DateTimeInput';
import { FigureLine } from '@/ui/components/FigureLine';
import { Page } from '@/ui/components/Page';
import { TextScaleLimit } from '@/ui/components/TextScaleLimit';
import { Typography } from '@/ui/components/Typography';
import { TotalsBreakdown } from '@/ui/shifts/TotalsBreakdown';
import { HistoryGate } from '@/ui/sync/HistoryGate';

import { ExportButton } from './ExportButton';
import { PeriodStepper } from './PeriodStepper';

/** The button's notices are pinned with it, and must fit a small screen. */
const MAX_FOOTER_SCALE = 1.3;

function ExportTotals({ shifts, now }: { shifts: Shift[]; now: number }): ReactElement {
  const { t } = useTranslation();
  if (shifts.length === 0) return <Typography color="quiet">{t('exporting.noShifts')}</Typography>;
  const totals = sumShifts(shifts, now);
  return (
    <>
      <TotalsBreakdown totals={totals} />
      <Divider />
      <FigureLine
        label={`${t('shifts.net')} · ${t('books.shiftCount', { count: shifts.length })}`}
        figure={formatHkd(totals.netHkd)}
        testID="export-net"
      />
    </>
  );
}

interface ExportPageProps extends PropsWithChildren {
  range: Pick<Period, 'startAt' | 'endAt'>;
  now: number;
  description: string;
  label: string;
  onExport(options: ExportOptions): Promise<void>;
}

/** The fields in `children`, the totals that the file will hold, and the button that shares it. */
function ExportPage({
  range,
  now,
  description,
  children,
  ...buttonProps
}: ExportPageProps): ReactElement {
  const { t } = useTranslation();
  const shifts = selectShiftsInPeriod(
    useRecords((state) => state.shifts),
    range,
  );
  return (
    <Page
      title={t('exporting.title')}
      footer={
        <TextScaleLimit maxScale={MAX_FOOTER_SCALE}>
          <ExportButton {...buttonProps} since={range.startAt} disabled={shifts.length === 0} />
        </TextScaleLimit>
      }
    >
      {children}
      <HistoryGate since={range.startAt}>
        <Card>
          <ExportTotals shifts={shifts} now={now} />
        </Card>
      </HistoryGate>
      <Typography color="quiet">{description}</Typography>
    </Page>
  );
}

/** `children` go above the form's fields. */
interface ExportFormProps extends PropsWithChildren {
  /** The period that the Shift list was showing. */
  initialPeriod: Period;
  now: number;
}

export function CsvExportForm({ initialPeriod, now, children }: ExportFormProps): ReactElement {
  const { t } = useTranslation();
  const { books } = useDriver();
  const [firstDayAt, setFirstDayAt] = useState(initialPeriod.startAt);
  const [lastDayAt, setLastDayAt] = useState(toInstant(toMillis(initialPeriod.endAt) - 1));
  const range = {
    startAt: getPeriod('day', firstDayAt).startAt,
    endAt: getPeriod('day', lastDayAt).endAt,
  };
  return (
    <ExportPage
      range={range}
      now={now}
      description={t('exporting.csvDescription')}
      label={t('exporting.shareCsv')}
      onExport={(options) => books.shareShiftsCsv(range, options)}
    >
      {children}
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
    </ExportPage>
  );
}

export function TaxSummaryForm({ initialPeriod, now, children }: ExportFormProps): ReactElement {
  const { t } = useTranslation();
  const { books } = useDriver();
  const [taxYear, setTaxYear] = useState(getPeriod('taxYear', initialPeriod.startAt));
  return (
    <ExportPage
      range={taxYear}
      now={now}
      description={t('exporting.pdfDescription')}
      label={t('exporting.sharePdf')}
      onExport={(options) => books.shareTaxSummary(taxYear, options)}
    >
      {children}
      <PeriodStepper label={t('books.taxYear')} period={taxYear} now={now} onChange={setTaxYear} />
    </ExportPage>
  );
}
