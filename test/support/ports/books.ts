export function createTestBooksPorts() {
  return {};
}
