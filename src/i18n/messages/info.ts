export * from './info/alerts';
export * from './info/flights';
export * from './info/hub';
export * from './info/lists';
export * from './info/places';
export * from './info/tunnels';
