export type FarePorts = object;
