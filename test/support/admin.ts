import { execFile } from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Runs the operator's command as a process. It has a database only if `environment` names one. */
export function runAdmin(args, environment = {}) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', 'server/src/admin/main.ts', ...args],
      {
        cwd: PROJECT_DIRECTORY,
        env: { ...process.env, DATABASE_URL: '', ...environment },
        maxBuffer: 2 ** 26,
      },
      (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}
