import type { ReactElement } from 'react';

import { Typography } from '@/ui/components/Typography';

/** Says why the pinned button below it did not succeed. */
export function FooterProblem({ message }: { message: string }): ReactElement {
  return (
    <Typography role="alert" variant="strong" color="loss" align="center" maxScale={1.2}>
      {message}
    </Typography>
  );
}
