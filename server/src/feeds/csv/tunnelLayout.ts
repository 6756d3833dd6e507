import { z } from 'zod';

import { bilingualSchema, type Bilingual } from '@/core/contract/bilingual';
import { BUNDLED_TUNNELS } from '@/core/tunnels/bundled';
import type { Tunnel } from '@/core/tunnels/tunnel';

import { hashContent } from '../../info/items';
import { booleanCell, createNumberCell } from './cells';
import { simplifyName } from './headers';
import { commonColumns, defineLayout } from './layout';

const tollCell = createNumberCell({ decimalPlaces: 1, max: 1000 });

function listNames(...names: Bilingual[]): string[] {
  return names.flatMap((name) => Object.values(name)).map(simplifyName);
}

function findBundledTunnel(id: string, title: Bilingual): Tunnel | undefined {
  const names = listNames(title);
  return BUNDLED_TUNNELS.find(
    (tunnel) =>
      tunnel.id === id ||
      listNames(tunnel.name, tunnel.shortName).some((name) => names.includes(name)),
  );
}

function buildFlatTolls(hkd: number): Tunnel['privateCarTolls'] {
  const bands = [{ from: '00:00', hkd }];
  return { weekday: bands, holiday: bands };
}

/** A row that names a bundled tunnel keeps that tunnel's portals and whatever it leaves blank. */
export const tunnelLayout = defineLayout(
  commonColumns.omit({ value: true }).extend({
    shortName: bilingualSchema.optional(),
    taxiTollHkd: tollCell,
    privateCarTollHkd: tollCell.optional(),
    isHarbourCrossing: booleanCell.optional(),
  }),
  (row, context) => {
    const bundled = findBundledTunnel(row.id, row.title);
    const privateCarTolls =
      row.privateCarTollHkd === undefined
        ? bundled?.privateCarTolls
        : buildFlatTolls(row.privateCarTollHkd);
    if (privateCarTolls === undefined) {
      context.addIssue('no bundled tunnel has this name or id, so it needs a "private car toll"');
      return z.NEVER;
    }
    const definition = {
      id: bundled?.id ?? `tunnel-${hashContent(row.id || row.title).slice(0, 12)}`,
      name: { ...bundled?.name, ...row.title },
      shortName: { ...(bundled?.shortName ?? row.title), ...row.shortName },
      note: row.body ?? bundled?.note,
      taxiTollHkd: row.taxiTollHkd,
      isHarbourCrossing: row.isHarbourCrossing ?? bundled?.isHarbourCrossing,
      privateCarTolls,
      portals: bundled?.portals,
    };
    return { ...row, kind: 'tunnel', type: 'toll', title: definition.name, definition };
  },
);
