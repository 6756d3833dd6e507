import { create as createSymbol } from 'qrcode';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { CodeContent } from '@/core/wallet/qrCode';
import { corner } from '@/ui/theme';

/** Without this margin, in modules, a scanner cannot find the code on a dark page. */
const QUIET_ZONE = 4;
const ERROR_CORRECTION_LEVEL = 'M';

interface CodeImageProps {
  code: CodeContent;
  /** The side of the white card, margin included. */
  side: number;
}

/** Black on white in both themes. */
export function CodeImage({ code: { scheme, payload }, side }: CodeImageProps): ReactElement {
  const { t } = useTranslation();
  const dimension = useMemo(
    () => createSymbol(payload, { errorCorrectionLevel: ERROR_CORRECTION_LEVEL }).modules.size,
    [payload],
  );
  // Modules that lie on whole device pixels have no grey seams between them.
  const pixelRatio = PixelRatio.get();
  const maxModulePixels = (side * pixelRatio) / (dimension + 2 * QUIET_ZONE);
  const symbolSide = ((Math.floor(maxModulePixels) || maxModulePixels) * dimension) / pixelRatio;
  const margin = PixelRatio.roundToNearestPixel((side - symbolSide) / 2);

  return (
    <View
      accessible
      role="img"
      aria-label={t('wallet.codeImage', { scheme: t(`wallet.schemes.${scheme}`) })}
      accessibilityIgnoresInvertColors
      style={[styles.card, { padding: margin, borderRadius: Math.min(corner.card, margin / 2) }]}
    >
      <QRCode value={payload} ecl={ERROR_CORRECTION_LEVEL} size={symbolSide} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', backgroundColor: 'white' },
});
