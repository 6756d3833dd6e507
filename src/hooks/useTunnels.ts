import { useMemo } from 'react';

import { BUNDLED_TUNNELS } from '@/core/tunnels/bundled';
import type { Tunnel } from '@/core/tunnels/tunnel';

import { useCachedItems } from './useInfo';

/** The operator's tunnel definitions, or the bundled ones until the operator publishes any. */
export function useTunnels(): readonly Tunnel[] {
  const items = useCachedItems('tunnel');
  return useMemo(() => {
    const published = items.flatMap((item) => (item.type === 'toll' ? item.definition : []));
    return published.length > 0 ? published : BUNDLED_TUNNELS;
  }, [items]);
}
