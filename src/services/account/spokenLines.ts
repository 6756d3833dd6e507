import { spellAmount } from '@/core/account/spokenAmount';
import type { Locale } from '@/core/contract/profile';
import type { ExpenseKind, IncomeMethod } from '@/core/contract/shift';

import type { PhoneContext } from '../context';

type SpokenLine = { amountHkd: number } & ({ method: IncomeMethod } | { kind: ExpenseKind });

/** Says the method or kind too, so that a slip onto the wrong key is heard. */
export function speakLine(
  { ports, i18n }: PhoneContext,
  line: SpokenLine,
  locale: Locale,
): Promise<void> {
  const t = i18n.getFixedT(locale);
  const name =
    'method' in line ? t(`shifts.methods.${line.method}`) : t(`shifts.kinds.${line.kind}`);
  return ports.speech.speakText(`${name}, ${spellAmount(line.amountHkd, locale)}`, locale);
}

/** Speaks `line` if the driver has turned that on. A speech failure is no failure of the save. */
export function announceSavedLine(phone: PhoneContext, line: SpokenLine): void {
  const { speechLocale } = phone.preferences.getState();
  if (speechLocale) speakLine(phone, line, speechLocale).catch(() => undefined);
}
