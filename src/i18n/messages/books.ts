import { defineMessages } from '../defineMessages';

export const books = defineMessages({ en: {}, zh: {} });
