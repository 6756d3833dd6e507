import type { ReactElement } from 'react';

import { CodeEditor } from '@/ui/wallet/CodeEditor';
import { SchemeRoute } from '@/ui/wallet/SchemeRoute';

export default function EditCodeRoute(): ReactElement {
  return <SchemeRoute page={CodeEditor} />;
}
