export function createTestInfoPorts() {
  return {};
}
