export function createTestBookingPorts() {
  return {};
}
