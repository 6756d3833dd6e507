import { useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/ui/shell/goBack';
import { gap, TAP_SIZE, usePalette } from '@/ui/theme';

import { Inline } from './Inline';
import { PromptHost } from './Prompt';
import { RoundButton } from './RoundButton';
import { ScrollArea } from './ScrollArea';
import { TextScaleLimit } from './TextScaleLimit';
import { Typography } from './Typography';

export interface PageProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** Without a title there is no header. */
  title?: string;
  /** `stack` has a back button, `modal` a close button. `tab` sits above the tab bar. */
  kind?: 'stack' | 'modal' | 'tab' | 'root';
  headerAction?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls itself, such as a virtualised list. It then has no padding. */
  scrolls?: boolean;
}

export function Page(props: PropsWithChildren<PageProps>): ReactElement {
  const {
    title,
    kind = 'stack',
    headerAction,
    footer,
    scrolls = true,
    refreshControl,
    children,
  } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const bottomInset = kind === 'tab' ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: palette.ground, paddingTop: insets.top, paddingBottom: bottomInset },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <Inline style={styles.header}>
            {kind === 'stack' && (
              <RoundButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />
            )}
            <Inline spread wrap style={styles.fill}>
              <TextScaleLimit>
                <Typography role="heading" variant="title">
                  {title}
                </Typography>
                {headerAction}
              </TextScaleLimit>
            </Inline>
            {kind === 'modal' && (
              <RoundButton icon={X} label={t('common.close')} onPress={goBack} />
            )}
          </Inline>
        )}
        {scrolls ? (
          <ScrollArea refreshControl={refreshControl} contentContainerStyle={styles.content}>
            {children}
          </ScrollArea>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
      {isFocused && <PromptHost />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    minHeight: TAP_SIZE + 2 * gap.sm,
    paddingHorizontal: gap.lg,
    paddingVertical: gap.sm,
    columnGap: gap.md,
  },
  content: { flexGrow: 1, paddingHorizontal: gap.lg, paddingBottom: gap.lg, gap: gap.md },
  footer: { paddingHorizontal: gap.lg, paddingTop: gap.sm, paddingBottom: gap.md, gap: gap.sm },
});
