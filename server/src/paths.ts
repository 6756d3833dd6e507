import path from 'node:path';

/** The parent of `src/` in the checkout, and of the bundles' directory in the production build. */
export const SERVER_DIRECTORY = path.join(__dirname, '..');

export const MIGRATIONS_DIRECTORY = path.join(SERVER_DIRECTORY, 'migrations');
