export function createTestFarePorts() {
  return {};
}
