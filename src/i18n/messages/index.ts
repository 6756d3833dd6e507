export * from './bookings';
export * from './common';
export * from './home';
export * from './profile';
export * from './settings';
export * from './shifts';
export * from './signIn';
