import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/ui/components/ActionButton';
import { Spinner } from '@/ui/components/BlankSlate';
import { Page } from '@/ui/components/Page';
import { useIsSettled } from '@/ui/interaction/useIsSettled';
import { corner, gap, usePalette } from '@/ui/theme';

interface ReadingStepProps {
  title: string;
  /** From 0 to 1. */
  progress: number;
  onCancel(): void;
}

export function ReadingStep({ title, progress, onCancel }: ReadingStepProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isSettled = useIsSettled();
  const percentage = Math.round(100 * progress);
  const footer = (
    <ActionButton
      variant="secondary"
      label={t('common.cancel')}
      onPress={onCancel}
      isBusy={!isSettled}
    />
  );
  return (
    <Page kind="modal" title={title} footer={footer}>
      <View style={styles.content}>
        <Spinner label={t('walletImport.reading')} />
        <View
          accessible
          role="progressbar"
          aria-label={t('walletImport.reading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={[styles.track, { backgroundColor: palette.line }]}
        >
          <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: palette.link }]} />
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { marginVertical: 'auto' },
  track: { marginHorizontal: gap.xl, borderRadius: corner.pill, overflow: 'hidden' },
  bar: { height: 8 },
});
