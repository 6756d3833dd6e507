import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, gap, usePalette } from '@/ui/theme';

import { RouteModal } from './RouteModal';
import { ScrollArea } from './ScrollArea';
import { Typography } from './Typography';

interface DialogProps {
  title: string;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Called for Android's back button. A tap outside does nothing, so a slip loses no input. */
  onDismiss(): void;
}

/** A sheet at the bottom of the screen, within the thumb's reach. It shows while it is mounted. */
export function Dialog({
  title,
  footer,
  onDismiss,
  children,
}: PropsWithChildren<DialogProps>): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <RouteModal transparent aria-label={title} onRequestClose={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          { backgroundColor: palette.backdrop, paddingTop: insets.top + gap.lg },
        ]}
      >
        <View
          style={[styles.sheet, { backgroundColor: palette.card, paddingBottom: insets.bottom }]}
        >
          <ScrollArea contentContainerStyle={styles.content}>
            <Typography role="heading" variant="heading">
              {title}
            </Typography>
            {children}
          </ScrollArea>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </RouteModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
  },
  content: { padding: gap.lg, gap: gap.md },
  footer: { paddingHorizontal: gap.lg, paddingBottom: gap.md, gap: gap.sm },
});
