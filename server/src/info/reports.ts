import { pickText } from '@/core/contract/bilingual';
import type { InfoItem } from '@/core/contract/info';

import { formatHongKongTime } from '../admin/output';
import type { ItemChanges } from './items';

const MAX_LISTED_CHANGES = 20;

export function describeChanges({ added, changed, removed }: ItemChanges): string {
  return `${added.length} added, ${changed.length} changed, ${removed.length} removed`;
}

function describeItem(item: InfoItem): string {
  const title = pickText(item.title, 'en');
  if (item.kind === 'flight')
    return `${item.flightNos[0]} ${formatHongKongTime(item.scheduledAt)} ${title}`;
  if (item.kind === 'holiday') return `${item.date} ${title}`;
  return 'origin' in item ? `${pickText(item.origin, 'en')}: ${title}` : title;
}

export function printChangedItems({ added, changed, removed }: ItemChanges): void {
  for (const [sign, items] of Object.entries({ '+': added, '~': changed, '-': removed })) {
    for (const item of items.slice(0, MAX_LISTED_CHANGES))
      console.log(`  ${sign} ${describeItem(item)}`);
    if (items.length > MAX_LISTED_CHANGES)
      console.log(`  ${sign} and ${items.length - MAX_LISTED_CHANGES} more`);
  }
}
