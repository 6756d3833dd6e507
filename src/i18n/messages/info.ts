export * from './info/alerts';
export * from './info/flights';
