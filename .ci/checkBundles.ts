/** Exports the production app for both phones, and fails if a bundle holds development code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/native';
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE = /^\/?(dev|test|bench|server)\/|^\/?(app|src)\/.*__tests__/;

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

function listSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap((section) => listSources(section.map))];
}

execFileSync(
  'npx',
  [
    'expo',
    'export',
    ...PLATFORMS.flatMap((platform) => ['-p', platform]),
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { FLAGFALL_API_URL: 'https://api.example.com', ...process.env },
  },
);

for (const platform of PLATFORMS) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.js.map'));
  if (!mapName) throw new Error(`No source map in ${directory}`);
  const mapPath = path.join(directory, mapName);
  const sources = listSources(JSON.parse(readFileSync(mapPath, 'utf8')));
  if (!sources.includes('/src/launch.tsx')) {
    throw new Error(`${mapPath} does not list /src/launch.tsx, so its paths cannot be checked`);
  }

  const forbidden = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbidden.length > 0) throw new Error(`The ${platform} bundle holds ${forbidden.join(', ')}`);
  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB, no development code`,
  );
}
