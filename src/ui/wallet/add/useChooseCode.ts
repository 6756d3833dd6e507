import { useTranslation } from 'react-i18next';

import { parseFpsCode } from '@/core/wallet/fps';
import { detectScheme } from '@/core/wallet/payloads';
import type { CodeContent, Scheme } from '@/core/wallet/qrCode';
import { usePrompts } from '@/ui/components/Prompt';

const MAX_CHOICE_LENGTH = 22;
const MAX_QUOTE_LENGTH = 120;

function abbreviateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 7)}…${text.slice(-6)}`;
}

/** Asks what is unclear about `payloads` found for `slot`. Resolves to null if the driver cancels. */
export function useChooseCode(slot: Scheme): (payloads: string[]) => Promise<CodeContent | null> {
  const { t } = useTranslation();
  const { ask, confirm } = usePrompts();
  const getName = (scheme: Scheme | null): string =>
    scheme ? t(`wallet.schemes.${scheme}`) : t('walletImport.unknownScheme');

  /** The scheme's name, with part of the payload where the name does not identify the code. */
  function describeChoice(payload: string, payloads: string[]): string {
    const scheme = detectScheme(payload);
    const sameSchemeCount = payloads.filter((other) => detectScheme(other) === scheme).length;
    if (scheme && sameSchemeCount === 1) return getName(scheme);
    const { recipient, fixedAmount } = parseFpsCode(payload) ?? {};
    const detail = abbreviateText(recipient ?? payload.replace(/^\w+:\/\//, ''), MAX_CHOICE_LENGTH);
    return t('walletImport.choice', {
      scheme: getName(scheme),
      detail: fixedAmount ? `${detail} · HK$${fixedAmount}` : detail,
    });
  }

  const askForPayload = (payloads: string[]): Promise<string | null> =>
    ask({
      title: t('walletImport.chooseTitle'),
      message: t('walletImport.chooseMessage'),
      choices: payloads.map((payload) => ({
        answer: payload,
        variant: 'secondary',
        label: describeChoice(payload, payloads),
      })),
    });

  const confirmUnknownCode = (payload: string): Promise<boolean> =>
    confirm({
      title: t('walletImport.unknownTitle', { scheme: getName(slot) }),
      message: t('walletImport.unknownMessage', {
        payload: abbreviateText(payload, MAX_QUOTE_LENGTH),
      }),
      label: t('walletImport.useAnyway'),
      variant: 'danger',
    });

  const confirmOtherSlot = (scheme: Scheme): Promise<boolean> =>
    confirm({
      title: t('walletImport.otherSlotTitle', { scheme: getName(scheme) }),
      message: t('walletImport.otherSlotMessage', { scheme: getName(scheme), slot: getName(slot) }),
      label: t('walletImport.useOtherSlot', { scheme: getName(scheme) }),
    });

  return async (payloads) => {
    const payload = payloads.length > 1 ? await askForPayload(payloads) : payloads[0];
    if (!payload) return null;
    const scheme = detectScheme(payload);
    if (scheme === slot) return { scheme, payload };
    const isConfirmed = await (scheme ? confirmOtherSlot(scheme) : confirmUnknownCode(payload));
    return isConfirmed ? { scheme: scheme ?? slot, payload } : null;
  };
}
