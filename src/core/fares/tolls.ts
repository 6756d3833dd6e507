import { z } from 'zod';

import { amountSchema } from '../contract/fields';
import { sumHkd } from '../money';
import type { Tunnel } from '../tunnels/tunnel';

/** `charged`, or one of the two exemptions from the harbour return toll. */
export const RETURN_TOLL_RULES = ['charged', 'crossHarbourStand', 'sameSide'] as const;

export const tollSelectionSchema = z.object({
  tunnelIds: z.array(z.string()),
  returnTollRule: z.enum(RETURN_TOLL_RULES),
  typedHkd: amountSchema,
});

export type TollSelection = z.output<typeof tollSelectionSchema>;

export const NO_TOLLS: TollSelection = { tunnelIds: [], returnTollRule: 'charged', typedHkd: 0 };

export type TollCharge =
  | { kind: 'tunnel'; amountHkd: number; tunnel: Tunnel }
  | { kind: 'return' | 'typed'; amountHkd: number };

/** The return toll is charged once, however many harbour crossings are selected. */
export function listTollCharges(
  selection: TollSelection,
  tunnels: readonly Tunnel[],
): TollCharge[] {
  const selected = tunnels.filter((tunnel) => selection.tunnelIds.includes(tunnel.id));
  const harbourTollHkd = selected.find((tunnel) => tunnel.isHarbourCrossing)?.taxiTollHkd ?? 0;
  const charges: TollCharge[] = [
    ...selected.map((tunnel) => ({
      kind: 'tunnel' as const,
      amountHkd: tunnel.taxiTollHkd,
      tunnel,
    })),
    { kind: 'return', amountHkd: selection.returnTollRule === 'charged' ? harbourTollHkd : 0 },
    { kind: 'typed', amountHkd: selection.typedHkd },
  ];
  return charges.filter((charge) => charge.amountHkd > 0);
}

export function sumTolls(selection: TollSelection, tunnels: readonly Tunnel[]): number {
  return sumHkd(listTollCharges(selection, tunnels).map((charge) => charge.amountHkd));
}

/** A second harbour crossing brings the taxi back, so the number of crossings presets the rule. */
export function toggleTunnel(
  selection: TollSelection,
  toggled: Tunnel,
  tunnels: readonly Tunnel[],
): TollSelection {
  const tunnelIds = selection.tunnelIds.includes(toggled.id)
    ? selection.tunnelIds.filter((id) => id !== toggled.id)
    : [...selection.tunnelIds, toggled.id];
  if (!toggled.isHarbourCrossing || selection.returnTollRule === 'crossHarbourStand') {
    return { ...selection, tunnelIds };
  }
  const crossings = tunnels.filter(
    ({ id, isHarbourCrossing }) => isHarbourCrossing && tunnelIds.includes(id),
  );
  return {
    ...selection,
    tunnelIds,
    returnTollRule: crossings.length === 2 ? 'sameSide' : 'charged',
  };
}
