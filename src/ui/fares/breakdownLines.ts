import type { i18n as I18n } from 'i18next';

import { pickText } from '@/core/contract/bilingual';
import type { Locale } from '@/core/contract/profile';
import type { Estimate } from '@/core/fares/estimate';
import { formatAmount } from '@/core/money';

export interface BreakdownLine {
  label: string;
  figure: string;
}

function createLine(label: string, amountHkd: number): BreakdownLine {
  return { label, figure: formatAmount(amountHkd, { fixedDecimal: true }) };
}

export function listBreakdownLines(
  { items, table, tollCharges }: Estimate,
  i18n: I18n,
  locale: Locale,
): BreakdownLine[] {
  const t = i18n.getFixedT(locale);
  const tollLines = tollCharges.map((charge) =>
    createLine(
      charge.kind === 'tunnel'
        ? pickText(charge.tunnel.name, locale)
        : t(`fares.items.${charge.kind}Toll`),
      charge.amountHkd,
    ),
  );
  return items.flatMap(({ kind, count, unitHkd, amountHkd }) => {
    if (kind === 'tolls') return tollLines;
    const key = kind === 'step1' || kind === 'step2' ? 'steps' : kind;
    return createLine(
      t(`fares.items.${key}`, { count, unit: formatAmount(unitHkd), km: table.flagKm }),
      amountHkd,
    );
  });
}
