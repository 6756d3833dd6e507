import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { fitSignFontSize, SIGN_LINE_HEIGHT } from '@/core/bookings/signSize';
import { usePorts } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { Inline } from '@/ui/components/Inline';
import { Page } from '@/ui/components/Page';
import { goBack } from '@/ui/shell/goBack';
import { gap, usePalette } from '@/ui/theme';

/** The passenger's name as large as it fits. The app is portrait-only, so the sign turns itself. */
export function PickupSign({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { keepScreenAwake } = usePorts();
  const palette = usePalette();
  const [board, setBoard] = useState({ width: 0, height: 0 });
  const [isSideways, setIsSideways] = useState(true);
  useEffect(() => keepScreenAwake('pickup-sign'), [keepScreenAwake]);

  const [width, height] = isSideways ? [board.height, board.width] : [board.width, board.height];
  const fontSize = fitSignFontSize(name, width - 2 * gap.lg, height - 2 * gap.lg);
  const footer = (
    <Inline spread wrap>
      <ActionButton
        variant="pill"
        icon={RotateCw}
        label={t('bookings.turnSign')}
        onPress={() => setIsSideways(!isSideways)}
      />
      <ActionButton variant="pill" label={t('common.close')} onPress={goBack} />
    </Inline>
  );

  return (
    <Page kind="root" scrolls={false} footer={footer}>
      <View
        style={[styles.board, { backgroundColor: palette.accent }]}
        onLayout={({ nativeEvent }) => setBoard(nativeEvent.layout)}
      >
        <View
          style={[
            styles.face,
            { width, height, transform: [{ rotate: isSideways ? '90deg' : '0deg' }] },
          ]}
        >
          <Text
            role="heading"
            allowFontScaling={false}
            style={[
              styles.name,
              { color: palette.onAccent, fontSize, lineHeight: fontSize * SIGN_LINE_HEIGHT },
            ]}
          >
            {name}
          </Text>
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  face: { position: 'absolute', justifyContent: 'center', padding: gap.lg },
  name: { fontWeight: '700', textAlign: 'center' },
});
