import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Page } from '@/ui/components/Page';
import { RouteModal } from '@/ui/components/RouteModal';

interface OverlayProps {
  title: string;
  footer: ReactNode;
  /** Called for Android's back button. */
  onDismiss(): void;
}

/**
 * A page over the whole screen that works on its parent's state. It shows while it is mounted.
 * Its content must not open a prompt, which this page and its parent would both present.
 */
export function Overlay({
  onDismiss,
  ...pageProps
}: PropsWithChildren<OverlayProps>): ReactElement {
  return (
    <RouteModal aria-label={pageProps.title} onRequestClose={onDismiss}>
      <Page kind="root" {...pageProps} />
    </RouteModal>
  );
}
