import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { SCHEMES, type Scheme } from '@/core/wallet/qrCode';

/** Shows `page` for the route's `scheme` parameter, or the wallet if that is not a scheme. */
export function SchemeRoute({
  page: SchemePage,
}: {
  page: ComponentType<{ scheme: Scheme }>;
}): ReactElement {
  const parameters = useLocalSearchParams();
  const scheme = SCHEMES.find((option) => option === parameters.scheme);
  return scheme ? <SchemePage key={scheme} scheme={scheme} /> : <Redirect href="/wallet" />;
}
