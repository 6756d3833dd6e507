import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

import { Page } from '@/ui/components/Page';

interface OverlayProps {
  title: string;
  footer: ReactNode;
  /** Called for Android's back button. */
  onDismiss(): void;
}

/** A page over the whole screen that works on its parent's state. It shows while it is mounted. */
export function Overlay({
  onDismiss,
  ...pageProps
}: PropsWithChildren<OverlayProps>): ReactElement {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={pageProps.title}
      onRequestClose={onDismiss}
    >
      <Page kind="root" {...pageProps} />
    </Modal>
  );
}
