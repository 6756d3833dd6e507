import { Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '@/hooks/useServices';
import { ScreenFailure } from '@/ui/shell/ScreenFailure';
import { AppFailure, StartupGate } from '@/ui/shell/StartupGate';

export const unstable_settings = { screenErrorBoundary: ScreenFailure };

/** Catches what a layout throws, which no screen's boundary can. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <AppFailure messageKey="common.screenFailed" onRetry={retry} />;
}

function SessionStack(): ReactElement {
  const hasOpenRecords = useStore(
    useAppServices().session,
    ({ account, isSignInDeferred }) => account?.status === 'active' || isSignInDeferred,
  );
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={hasOpenRecords} redirectTo="/sign-in">
        <Stack.Screen name="(driver)" />
      </Stack.Protected>
      <Stack.Protected guard={!hasOpenRecords} redirectTo="/">
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export default function AppLayout(): ReactElement {
  return (
    <StartupGate>
      <SessionStack />
    </StartupGate>
  );
}
