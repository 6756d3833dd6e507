import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Inline } from '@/ui/components/Inline';
import { Typography } from '@/ui/components/Typography';
import { LOGO_PATH } from '@/ui/logo';
import { LanguageChoice } from '@/ui/settings/LanguageChoice';
import { gap, usePalette } from '@/ui/theme';

export function SignInHeader(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.header}>
      <Inline style={styles.brand}>
        <View aria-hidden>
          <Svg width={64} height={64} viewBox="0 0 100 100">
            <Rect width={100} height={100} rx={22} fill={palette.accent} />
            <Path d={LOGO_PATH} fill={palette.onAccent} />
          </Svg>
        </View>
        <Typography role="heading" variant="title">
          {t('common.appName')}
        </Typography>
      </Inline>
      <Typography color="quiet">{t('signIn.tagline')}</Typography>
      <LanguageChoice hidesLabel />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: gap.md, paddingTop: gap.xl, paddingBottom: gap.sm },
  brand: { columnGap: gap.lg },
});
