import { measureDistanceM } from '../geo';
import type { Gap } from '../trip/tracker';
import type { Tunnel } from './tunnel';

/** Allows for the portals' own error and for the approach road's cover. */
const ENTRY_RADIUS_M = 500;

/** A receiver needs up to half a minute of open sky, at 80 km/h, to find itself again. */
const EXIT_RADIUS_M = 900;

/** A much shorter gap is a flyover or a building between the portals. */
const MIN_COVERED_FRACTION = 0.7;

/** The tolled tunnel whose portals lie at the two ends of `gap`, in either direction. */
export function findTolledTunnel(
  { from, to }: Gap,
  tunnels: readonly Tunnel[],
): Tunnel | undefined {
  const gapM = measureDistanceM(from, to);
  return tunnels.find(({ taxiTollHkd, portals }) => {
    const entries = portals.filter((portal) => measureDistanceM(from, portal) <= ENTRY_RADIUS_M);
    const exits = portals.filter((portal) => measureDistanceM(to, portal) <= EXIT_RADIUS_M);
    const isCrossed = entries.some((entry) =>
      exits.some(
        (exit) => exit !== entry && gapM >= measureDistanceM(entry, exit) * MIN_COVERED_FRACTION,
      ),
    );
    return taxiTollHkd > 0 && isCrossed;
  });
}
