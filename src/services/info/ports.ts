export type InfoPorts = object;
