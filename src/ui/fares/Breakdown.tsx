import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FareTable } from '@/core/contract/fareTable';
import type { Estimate } from '@/core/fares/estimate';
import { isBundledTable } from '@/core/fares/fareTables';
import { useFormats } from '@/hooks/useFormats';
import { Card } from '@/ui/components/Card';
import { FigureLine } from '@/ui/components/FigureLine';
import { Typography } from '@/ui/components/Typography';
import { gap } from '@/ui/theme';

import { listBreakdownLines } from './breakdownLines';

interface BreakdownProps {
  table: FareTable;
  estimate: Estimate | null;
}

/** The items of `estimate`, and the table that they come from. */
export function Breakdown({ table, estimate }: BreakdownProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { locale, formatDate } = useFormats();
  const lines = estimate ? listBreakdownLines(estimate, i18n, locale) : [];
  return (
    <Card style={styles.card} testID="breakdown">
      {lines.map((line, index) => (
        <FigureLine key={index} {...line} />
      ))}
      <Typography variant="caption" color="quiet">
        {t(isBundledTable(table) ? 'fares.bundledTable' : 'fares.publishedTable', {
          date: table.effectiveFrom ? formatDate(table.effectiveFrom) : table.version,
        })}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 2, paddingVertical: gap.md } });
