import type { InfoPorts } from '@/services/info/ports';

import { BrowserPlaceMap } from './BrowserPlaceMap';
import { createFakePush, type FakePush } from './fakePush';

declare global {
  /** Read and driven by the workbench and by browser tests. */
  var fakePush: FakePush;
}

export function createBrowserInfoPorts(): InfoPorts {
  globalThis.fakePush = createFakePush();
  return { push: fakePush, PlaceMap: BrowserPlaceMap };
}
