import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QrCode } from '@/core/wallet/qrCode';
import { useDriver, usePorts } from '@/hooks/useServices';
import { Typography } from '@/ui/components/Typography';

import { CodeImage } from '../CodeImage';
import { useCodeWarning } from '../useCodeWarning';

const MIN_CODE_SIDE = 160;

/** The largest code that fits, on a screen that stays bright and awake while it is in view. */
export function ShownCode({ code }: { code: QrCode }): ReactElement {
  const { t } = useTranslation();
  const { keepScreenAwake } = usePorts();
  const { holdFullBrightness, lastUsedScheme } = useDriver().wallet;
  const [side, setSide] = useState(MIN_CODE_SIDE);
  const [areaWidth, setAreaWidth] = useState(MIN_CODE_SIDE);
  const warning = useCodeWarning(code.payload);

  useFocusEffect(holdFullBrightness);
  useFocusEffect(useCallback(() => keepScreenAwake('wallet'), [keepScreenAwake]));
  useEffect(() => {
    // If this write fails, the next fare only opens on another of the driver's codes.
    lastUsedScheme.update(() => code.scheme).catch(() => undefined);
  }, [lastUsedScheme, code.scheme]);

  return (
    <>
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
      <Typography variant="strong" align="center" numberOfLines={2} style={styles.caption}>
        {[t(`wallet.passenger.${code.scheme}`), code.label].filter(Boolean).join(' · ')}
      </Typography>
      {warning ? (
        <Typography variant="captionStrong" color="caution" align="center" style={styles.caption}>
          {warning}
        </Typography>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  codeArea: { flexShrink: 1, minHeight: MIN_CODE_SIDE },
  caption: { flexShrink: 0 },
});
