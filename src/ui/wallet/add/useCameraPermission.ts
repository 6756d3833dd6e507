import { useCallback, useEffect, useState } from 'react';

import { usePorts } from '@/hooks/useServices';
import type { CameraPermission } from '@/services/wallet/ports';

/** Asks on mount, and checks again on return from the system's settings. Null until answered. */
export function useCameraPermission(): {
  permission: CameraPermission | null;
  requestPermission(): void;
} {
  const { camera, lifecycle } = usePorts();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  const requestPermission = useCallback(() => {
    camera.requestPermission().then(setPermission, () => setPermission('denied'));
  }, [camera]);
  useEffect(requestPermission, [requestPermission]);
  useEffect(
    () =>
      lifecycle.subscribe((isActive) => {
        if (isActive) camera.getPermission().then(setPermission, () => setPermission('denied'));
      }),
    [camera, lifecycle],
  );

  return { permission, requestPermission };
}
