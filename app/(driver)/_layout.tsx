import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '@/hooks/useServices';
import { SignedInDriverContext } from '@/providers/contexts';
import { NotificationLinks } from '@/ui/notifications/NotificationLinks';

/** A page opened by a link or a notification gets the tabs underneath it. */
export const unstable_settings = { anchor: '(tabs)' };

const FORM_ROUTE = /\/(new|edit)$/;

export default function DriverLayout(): ReactElement | null {
  const driver = useStore(useAppServices().session, (state) => state.driver);
  if (!driver) return null;
  return (
    <SignedInDriverContext value={driver}>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          // Not a native modal: iOS draws a page that a notification opens behind a modal.
          ...(FORM_ROUTE.test(route.name) && {
            animation: 'slide_from_bottom',
            gestureEnabled: false,
          }),
        })}
      />
      <NotificationLinks />
    </SignedInDriverContext>
  );
}
