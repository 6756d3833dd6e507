import { defineMessages } from '../defineMessages';

export const fares = defineMessages({ en: {}, zh: {} });
