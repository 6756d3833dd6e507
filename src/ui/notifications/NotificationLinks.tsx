import { router } from 'expo-router';
import { useEffect } from 'react';

import { usePorts } from '@/hooks/useServices';

/** A route of this app. The router would hand `//host` or `scheme:` to another app. */
const IN_APP_PATH = /^\/(?!\/)/;

/** Opens the page of a tapped notification. */
export function NotificationLinks(): null {
  const { notifications } = usePorts();
  useEffect(
    () =>
      notifications.subscribeToTaps((path) => {
        if (IN_APP_PATH.test(path)) router.navigate(path);
      }),
    [notifications],
  );
  return null;
}
