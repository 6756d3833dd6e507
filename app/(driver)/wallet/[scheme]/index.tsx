import type { ReactElement } from 'react';

import { CodePage } from '@/ui/wallet/show/CodePage';
import { SchemeRoute } from '@/ui/wallet/SchemeRoute';

export default function ShowCodeRoute(): ReactElement {
  return <SchemeRoute page={CodePage} />;
}
