export type BookingPorts = object;
