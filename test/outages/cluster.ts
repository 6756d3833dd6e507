import { execFile, execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const readOutput = (command, ...args) => execFileSync(command, args, { encoding: 'utf8' }).trim();

/** A private PostgreSQL on a socket in a temporary directory, which a test may crash. */
export async function startCluster() {
  const directory = mkdtempSync(path.join(tmpdir(), 'flagfall-pg-'));
  const binDirectory = readOutput('pg_config', '--bindir');
  // PostgreSQL refuses to run as root.
  const owner =
    process.getuid() === 0
      ? {
          uid: Number(readOutput('id', '-u', 'postgres')),
          gid: Number(readOutput('id', '-g', 'postgres')),
        }
      : undefined;
  if (owner) chownSync(directory, owner.uid, owner.gid);

  const runTool = (name, ...args) =>
    promisify(execFile)(path.join(binDirectory, name), args, {
      ...owner,
      cwd: directory,
      env: { PGDATA: 'data', PGHOST: directory, PGUSER: 'flagfall' },
    });
  const start = () =>
    runTool('pg_ctl', 'start', '-w', '-l', 'server.log', '-o', `-h '' -k ${directory}`);
  const crash = () => runTool('pg_ctl', 'stop', '-m', 'immediate');

  await runTool('initdb', '-U', 'flagfall', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  await start();
  await runTool('createdb', 'flagfall');
  return {
    databaseUrl: `postgres://flagfall@${encodeURIComponent(directory)}:5432/flagfall`,
    runTool,
    start,
    crash,
    async remove() {
      await crash();
      rmSync(directory, { recursive: true });
    },
  };
}
