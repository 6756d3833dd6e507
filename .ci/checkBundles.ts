/** Exports the production app for both phones, and fails if a bundle holds what must not ship. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/native';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|test|bench|server)\/|^\/?(app|src)\/.*__tests__/;
/** Hermes rejects unsupported syntax and regular expressions, but has no compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

function listSources({ sources = [], sections = [] }: SourceMap): string[] {
  return [...sources, ...sections.flatMap((section) => listSources(section.map))];
}

/** Their native code is left out of the build, so their JavaScript would throw on import. */
const unlinkedPackages: string[] =
  JSON.parse(readFileSync('package.json', 'utf8')).expo.autolinking?.exclude ?? [];

function isForbidden(source: string): boolean {
  return (
    DEVELOPMENT_SOURCE.test(source) ||
    unlinkedPackages.some((name) => source.includes(`/node_modules/${name}/`))
  );
}

execFileSync(
  'npx',
  [
    'expo',
    'export',
    ...PLATFORMS.flatMap((platform) => ['-p', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    '--source-maps',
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
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`No source map in ${directory}`);
  const mapPath = path.join(directory, mapName);
  const sources = listSources(JSON.parse(readFileSync(mapPath, 'utf8')));
  if (!sources.includes('/src/launch.tsx')) {
    throw new Error(`${mapPath} does not list /src/launch.tsx, so its paths cannot be checked`);
  }

  const forbidden = sources.filter(isForbidden);
  if (forbidden.length > 0) throw new Error(`The ${platform} bundle holds ${forbidden.join(', ')}`);
  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript';
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(2)} MB of ${format}`);
}
