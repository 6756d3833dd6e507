import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { corner, gap, usePalette } from '@/ui/theme';

import { IconCaption } from '../IconCaption';

/** Highlights a field that the pasted message left in doubt. */
export function DoubtMark({
  isShown,
  children,
}: PropsWithChildren<{ isShown: boolean }>): ReactElement {
  const { t } = useTranslation();
  const { cautionGround } = usePalette();
  return (
    // If this view were flattened as the mark clears, the input would move and lose its focus.
    <View
      collapsable={false}
      style={[styles.field, isShown && [styles.marked, { backgroundColor: cautionGround }]]}
    >
      {children}
      {isShown && (
        <IconCaption icon={TriangleAlert} color="caution" text={t('bookingForm.doubtful')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: gap.sm },
  marked: { marginHorizontal: -gap.sm, padding: gap.sm, borderRadius: corner.card },
});
