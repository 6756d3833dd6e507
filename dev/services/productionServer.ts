import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

type Settings = Record<string, string>;

interface ServerProcess {
  child: ChildProcess;
  readLog(): string;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface ProductionServer {
  directory: string;
  /** Starts `bin/<name>.js` with nothing in its environment but the settings. */
  startProcess(name: string, settings?: Settings): ServerProcess;
  /** Starts a process that logs its `url`, and waits for that. */
  startListener(name: string, settings?: Settings): Promise<ServerProcess & { url: string }>;
  runAdmin(args: string[]): string;
  remove(): Promise<void>;
}

/** Makes the production build in a temporary directory, outside the checkout. */
export function buildProductionServer(baseSettings: Settings): ProductionServer {
  const directory = mkdtempSync(path.join(tmpdir(), 'flagfall-server-'));
  execFileSync(process.execPath, ['--import', 'tsx', 'server/build.ts', directory], {
    cwd: path.join(__dirname, '../..'),
  });
  const environment = {
    NODE_ENV: 'production' as const,
    PGPASSWORD: process.env.PGPASSWORD,
    PORT: '0',
    MAIL_FROM: 'no-reply@flagfall.test',
    AUTH_SECRET: crypto.randomUUID(),
    ...baseSettings,
  };
  const processes: ServerProcess[] = [];

  function startProcess(name: string, settings: Settings = {}): ServerProcess {
    const logPath = path.join(directory, `${processes.length}.log`);
    const logFile = openSync(logPath, 'w');
    const child = spawn(process.execPath, [`bin/${name}.js`], {
      cwd: directory,
      env: { ...environment, ...settings },
      stdio: ['ignore', logFile, logFile],
    });
    closeSync(logFile);
    const exit = once(child, 'exit');
    const started: ServerProcess = {
      child,
      readLog: () => readFileSync(logPath, 'utf8'),
      async stop(signal) {
        child.kill(signal);
        return (await exit)[0];
      },
    };
    processes.push(started);
    return started;
  }

  return {
    directory,
    startProcess,
    async startListener(name, settings) {
      const started = startProcess(name, settings);
      while (started.child.exitCode === null) {
        const url = started.readLog().match(/"url":"([^"]+)"/)?.[1];
        if (url) return { ...started, url };
        await sleep(50);
      }
      throw new Error(`${name} exited: ${started.readLog()}`);
    },
    runAdmin: (args) =>
      execFileSync(process.execPath, ['bin/admin.js', ...args], {
        cwd: directory,
        env: environment,
        encoding: 'utf8',
      }),
    async remove() {
      await Promise.all(processes.map((started) => started.stop('SIGKILL')));
      rmSync(directory, { recursive: true });
    },
  };
}
