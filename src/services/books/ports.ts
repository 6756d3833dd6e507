export type BooksPorts = object;
