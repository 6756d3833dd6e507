import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CategoryTotal } from '@/core/books/breakdown';
import type { ExpenseKind, IncomeMethod } from '@/core/contract/shift';
import { formatAmount, sumHkd } from '@/core/money';
import { Divider } from '@/ui/components/Card';
import { FigureLine } from '@/ui/components/FigureLine';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { SectionHeading } from '@/ui/components/SectionHeading';
import { LINE_ICONS } from '@/ui/shifts/lineIcons';
import { gap, type PaletteColor } from '@/ui/theme';

import { ProportionBar } from './ProportionBar';

interface CategoryBreakdownProps<Category> {
  heading: string;
  totals: CategoryTotal<Category>[];
  getName(category: Category): string;
  color: PaletteColor;
}

/** The categories that have an amount, largest first, each with its share of the whole. */
export function CategoryBreakdown<Category extends IncomeMethod | ExpenseKind>({
  heading,
  totals,
  getName,
  color,
}: CategoryBreakdownProps<Category>): ReactElement | null {
  const wholeHkd = sumHkd(totals.map((total) => total.amountHkd));
  if (wholeHkd === 0) return null;

  const rows = totals
    .filter((total) => total.amountHkd > 0)
    .sort((first, second) => second.amountHkd - first.amountHkd);
  return (
    <>
      <Divider />
      <SectionHeading>{heading}</SectionHeading>
      {rows.map(({ category, amountHkd }) => (
        <Inline key={category} testID="category-row" style={styles.row}>
          <Glyph icon={LINE_ICONS[category]} color="quiet" />
          <View style={styles.figures}>
            <FigureLine
              label={`${getName(category)} · ${Math.round((100 * amountHkd) / wholeHkd) || '<1'}%`}
              figure={formatAmount(amountHkd)}
            />
            <ProportionBar fraction={amountHkd / wholeHkd} color={color} />
          </View>
        </Inline>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: gap.md, marginBottom: gap.xs },
  figures: { flex: 1, gap: gap.xs },
});
