/** Builds a directory that runs with only Node: `npm run build:server [-- OUTPUT_DIRECTORY]`. */
import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const outputDirectory = path.resolve(process.argv[2] ?? 'dist/server');

buildSync({
  absWorkingDir: __dirname,
  entryPoints: { api: 'src/main.ts', worker: 'src/worker.ts', admin: 'src/admin/main.ts' },
  outdir: path.join(outputDirectory, 'bin'),
  bundle: true,
  platform: 'node',
  format: 'cjs',
  external: ['pg-native'],
  logLevel: 'warning',
});

for (const name of ['migrations', 'reference']) {
  cpSync(path.join(__dirname, name), path.join(outputDirectory, name), { recursive: true });
}
cpSync(
  path.join(__dirname, '../src/core/tunnels/tunnels.json'),
  path.join(outputDirectory, 'reference/tunnels.json'),
);
// Without this, a package.json in a parent directory could make Node load the bundles as ESM.
writeFileSync(
  path.join(outputDirectory, 'package.json'),
  '{ "private": true, "type": "commonjs" }\n',
);

console.log(`Built the server in ${outputDirectory}`);
