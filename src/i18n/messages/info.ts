import { defineMessages } from '../defineMessages';

export const info = defineMessages({ en: {}, zh: {} });
