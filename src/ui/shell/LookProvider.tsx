import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import type { ThemeChoice } from '@/core/contract/profile';
import { usePorts } from '@/hooks/useServices';
import { LookContext, MAX_TEXT_SCALE, PALETTES, type Look } from '@/ui/theme';

interface LookProviderProps {
  theme: ThemeChoice;
  chosenTextScale: number;
}

export function LookProvider({
  theme,
  chosenTextScale,
  children,
}: PropsWithChildren<LookProviderProps>): ReactElement {
  const { applySystemTheme } = usePorts();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();
  const scheme = theme === 'system' ? systemScheme : theme;
  const textScale = Math.min(Math.max(fontScale * chosenTextScale, 1), MAX_TEXT_SCALE);
  const { ground } = PALETTES[scheme];

  const look = useMemo<Look>(() => ({ scheme, textScale }), [scheme, textScale]);
  const routerTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: ground } };
  }, [scheme, ground]);
  useEffect(() => applySystemTheme(theme, ground), [applySystemTheme, theme, ground]);

  return (
    <LookContext value={look}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={routerTheme}>{children}</ThemeProvider>
    </LookContext>
  );
}
