import { defineMessages } from '../defineMessages';

export const wallet = defineMessages({ en: {}, zh: {} });
