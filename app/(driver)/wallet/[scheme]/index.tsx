import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { parseAmount } from '@/core/money';
import type { Scheme } from '@/core/wallet/qrCode';
import { SchemeRoute } from '@/ui/wallet/SchemeRoute';
import { CodePage } from '@/ui/wallet/show/CodePage';

/** The `amount` parameter is only shown. This page logs nothing. */
function SchemeCodePage({ scheme }: { scheme: Scheme }): ReactElement {
  const amount = parseAmount(String(useLocalSearchParams().amount ?? ''));
  return <CodePage scheme={scheme} amountHkd={amount.ok ? amount.value : undefined} />;
}

export default function ShowCodeRoute(): ReactElement {
  return <SchemeRoute page={SchemeCodePage} />;
}
