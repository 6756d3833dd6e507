import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QrCode } from '@/core/wallet/qrCode';
import { useDriver, usePorts } from '@/hooks/useServices';

import { CodeImage } from '../CodeImage';

const MIN_CODE_SIDE = 160;

/** The largest code that fits, on a screen that stays bright and awake while it is in view. */
export function ShownCode({ code }: { code: QrCode }): ReactElement {
  const { keepScreenAwake } = usePorts();
  const { holdFullBrightness, lastUsedScheme } = useDriver().wallet;
  const [side, setSide] = useState(MIN_CODE_SIDE);
  const [areaWidth, setAreaWidth] = useState(MIN_CODE_SIDE);

  useFocusEffect(holdFullBrightness);
  useFocusEffect(useCallback(() => keepScreenAwake('wallet'), [keepScreenAwake]));
  useEffect(() => {
    // If this write fails, the next fare only opens on another of the driver's codes.
    lastUsedScheme.update(() => code.scheme).catch(() => undefined);
  }, [lastUsedScheme, code.scheme]);

  return (
    <View
      style={[styles.codeArea, { height: areaWidth }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A page that is covered by another has no size.
        if (layout.width === 0) return;
        setAreaWidth(layout.width);
        setSide(Math.floor(Math.min(layout.width, layout.height)));
      }}
    >
      <CodeImage code={code} side={side} />
    </View>
  );
}

const styles = StyleSheet.create({
  codeArea: { flexShrink: 1, minHeight: MIN_CODE_SIDE },
});
