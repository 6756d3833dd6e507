import { createFakePush } from '../../../dev/standIns/info/fakePush';

export function createTestInfoPorts() {
  return { push: createFakePush(), PlaceMap: null };
}
