export * from './deletion';
export * from './feedback';
export * from './privacy';
export * from './subscription';
