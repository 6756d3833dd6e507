import type { ReactElement } from 'react';

import { AddCodePage } from '@/ui/wallet/add/AddCodePage';
import { SchemeRoute } from '@/ui/wallet/SchemeRoute';

export default function NewCodeRoute(): ReactElement {
  return <SchemeRoute page={AddCodePage} />;
}
