export type WalletPorts = object;
