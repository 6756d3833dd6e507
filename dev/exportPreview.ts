import { spawnExpo } from './expoCli';

spawnExpo(['export', '-p', 'web', '--output-dir', '../dist/preview', 'dev'], 'inherit').on(
  'exit',
  (exitCode) => {
    process.exitCode = exitCode ?? 1;
  },
);
