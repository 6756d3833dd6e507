import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { OVERVIEW_UNITS } from '@/core/books/overview';
import { instantSchema } from '@/core/contract/fields';
import { getPeriod } from '@/core/periods';
import { useNow } from '@/hooks/useNow';
import { CsvExportForm, TaxSummaryForm } from '@/ui/books/ExportForms';
import { OptionGroup } from '@/ui/components/OptionGroup';
import { UnreadableNotice } from '@/ui/sync/UnreadableNotice';
import { UploadIndicator } from '@/ui/sync/UploadIndicator';

const FORMATS = ['csv', 'pdf'] as const;

const paramsSchema = z.object({ unit: z.enum(OVERVIEW_UNITS), startAt: instantSchema });

export default function ExportRoute(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  const period = getPeriod(params?.unit ?? 'taxYear', params?.startAt ?? now);
  const [format, setFormat] = useState<(typeof FORMATS)[number]>(
    period.unit === 'taxYear' ? 'pdf' : 'csv',
  );
  const Form = format === 'csv' ? CsvExportForm : TaxSummaryForm;

  return (
    <Form initialPeriod={period} now={now}>
      <OptionGroup
        label={t('exporting.format')}
        hidesLabel
        options={FORMATS}
        getLabel={(option) => t(`exporting.formats.${option}`)}
        value={format}
        onChange={setFormat}
      />
      <UploadIndicator />
      <UnreadableNotice />
    </Form>
  );
}
