export function createTestWalletPorts() {
  return {};
}
