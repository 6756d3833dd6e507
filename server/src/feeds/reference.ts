import { existsSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { bilingualSchema } from '@/core/contract/bilingual';
import { INFO_KINDS, type InfoCredit, type InfoKind } from '@/core/contract/info';
import { BUNDLED_TUNNELS, BUNDLED_TUNNELS_AS_OF } from '@/core/tunnels/bundled';
import { tunnelSchema } from '@/core/tunnels/tunnel';

import { ImportError } from '../info/importError';
import type { SourceContent } from '../info/imports';
import { completeDrafts, type InfoDraft } from '../info/items';
import { SERVER_DIRECTORY } from '../paths';
import { parseCsv } from './csv/parseCsv';
import { parseJsonFile, readInputFile, resolveOperatorPath } from './parsing/inputFile';

export const REFERENCE_DIRECTORY = path.join(SERVER_DIRECTORY, 'reference');

const TUNNELS_FILE = 'tunnels.json';

const indexSchema = z.partialRecord(
  z.enum(INFO_KINDS),
  z.object({ file: z.string(), credit: bilingualSchema, asOf: z.iso.date().optional() }),
);

const tunnelsSchema = z
  .array(tunnelSchema)
  .min(1)
  .refine(
    (tunnels) => new Set(tunnels.map(({ id }) => id)).size === tunnels.length,
    'an id is used twice',
  );

/** In a checkout the directory has no tunnels file: the app's bundled definition is the one file. */
async function readTunnelDrafts(filePath: string): Promise<InfoDraft[]> {
  const tunnels = existsSync(resolveOperatorPath(filePath))
    ? parseJsonFile(await readInputFile(filePath), tunnelsSchema)
    : BUNDLED_TUNNELS;
  return tunnels.map((definition) => ({
    kind: 'tunnel',
    type: 'toll',
    id: definition.id,
    title: definition.name,
    definition,
  }));
}

async function readCsvDrafts(filePath: string, kind: InfoKind): Promise<InfoDraft[]> {
  const { drafts, ignoredHeaders } = parseCsv(await readInputFile(filePath), kind);
  if (ignoredHeaders.length === 0) return drafts;
  throw new ImportError(`${filePath}: unknown columns: ${ignoredHeaders.join(', ')}`);
}

/** Reads every file that the directory's `index.json` lists, as the sources `reference-<kind>`. */
export async function readReferenceFiles(directory: string, now: number): Promise<SourceContent[]> {
  const index = parseJsonFile(await readInputFile(path.join(directory, 'index.json')), indexSchema);
  const contents: SourceContent[] = [];
  for (const kind of INFO_KINDS) {
    const entry = index[kind];
    if (!entry) continue;
    const source = `reference-${kind}`;
    const filePath = path.join(directory, entry.file);
    const isTunnelsFile = kind === 'tunnel' && entry.file === TUNNELS_FILE;
    const drafts = await (isTunnelsFile
      ? readTunnelDrafts(filePath)
      : readCsvDrafts(filePath, kind));
    const credit: InfoCredit = {
      name: entry.credit,
      asOf: entry.asOf ?? (isTunnelsFile ? BUNDLED_TUNNELS_AS_OF : null),
    };
    contents.push({
      source,
      kind,
      items: completeDrafts(source, drafts, now),
      credit,
      quietAfterMs: null,
    });
  }
  return contents;
}
