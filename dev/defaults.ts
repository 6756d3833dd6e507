export const APP_PORT = 8081;
export const API_PORT = 8787;
export const STAND_INS_PORT = 8788;

export const SAMPLE_DRIVER_EMAIL = 'driver@flagfall.test';
