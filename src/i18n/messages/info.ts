export * from './info/flights';
