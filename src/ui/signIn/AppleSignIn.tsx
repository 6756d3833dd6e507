import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppServices } from '@/hooks/useServices';
import { signInWithApple, type AppleSignInProblem } from '@/services/account/appleSignIn';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { useAction } from '@/ui/interaction/useAction';
import { corner, gap, KEY_SIZE, useLook } from '@/ui/theme';

/** Apple allows its button in black and white only. */
const BUTTON_COLORS = {
  light: { fill: '#000000', content: '#FFFFFF' },
  dark: { fill: '#FFFFFF', content: '#000000' },
};

const APPLE_LOGO_PATH =
  'M17.6 12.7c0-2.3 1.9-3.4 2-3.5-1.1-1.6-2.8-1.8-3.4-1.8-1.4-.2-2.8.8-3.5.8s-1.9-.8-3.1-.8C8 7.4 6.5 8.4 5.7 9.8c-1.7 2.9-.4 7.1 1.2 9.4.8 1.1 1.7 2.4 2.9 2.4 1.2-.1 1.6-.8 3.1-.8s1.8.8 3.1.7c1.3 0 2.1-1.1 2.8-2.3.9-1.3 1.3-2.6 1.3-2.7 0 0-2.5-.9-2.5-3.8zM15.3 5.8c.6-.8 1.1-1.9 1-3-.9 0-2.1.6-2.8 1.4-.6.7-1.1 1.8-1 2.9 1.1.1 2.1-.5 2.8-1.3z';

/** Nothing in a build that has no Apple settings. */
export function AppleSignIn(): ReactElement | null {
  const { t } = useTranslation();
  const services = useAppServices();
  const { fill, content } = BUTTON_COLORS[useLook().scheme];
  const [problem, setProblem] = useState<AppleSignInProblem | null>(null);
  const signIn = useAction(async () => {
    setProblem(null);
    setProblem(await signInWithApple(services));
  });
  if (!services.ports.appleAuthorizer) return null;

  return (
    <>
      <Typography color="quiet" align="center">
        {t('signIn.or')}
      </Typography>
      {problem && (
        <Typography role="alert" variant="captionStrong" color="loss">
          {t(`signIn.${problem}`)}
        </Typography>
      )}
      <Tappable
        onPress={() => signIn.run()}
        disabled={signIn.isBusy}
        style={[styles.button, { backgroundColor: fill }, signIn.isBusy && styles.busy]}
      >
        <View aria-hidden>
          <Svg width={24} height={24} viewBox="0 1 24 24">
            <Path d={APPLE_LOGO_PATH} fill={content} />
          </Svg>
        </View>
        <Typography variant="heading" align="center" maxScale={1.6} style={{ color: content }}>
          {t('signIn.apple')}
        </Typography>
      </Tappable>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs,
    minHeight: KEY_SIZE,
    paddingHorizontal: gap.lg,
    paddingVertical: gap.xs,
    borderRadius: corner.card,
  },
  busy: { opacity: 0.5 },
});
