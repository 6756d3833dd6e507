export function createTestAccountPorts() {
  return {};
}
