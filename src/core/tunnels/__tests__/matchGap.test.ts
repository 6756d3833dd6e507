import { offsetPosition } from '../../../../dev/sample/drive';
import { BUNDLED_TUNNELS } from '../bundled';
import { findTolledTunnel } from '../matchGap';

const TOLLED_TUNNELS = BUNDLED_TUNNELS.filter((tunnel) => tunnel.taxiTollHkd > 0);
const [KOWLOON_PORTAL, ISLAND_PORTAL] = BUNDLED_TUNNELS.find(
  ({ id }) => id === 'cross-harbour',
).portals;

const findTunnelId = (from, to) => findTolledTunnel({ from, to }, BUNDLED_TUNNELS)?.id;

test.each(TOLLED_TUNNELS)('a gap across $id matches it in both directions', ({ id, portals }) => {
  const first = offsetPosition(portals[0], 100, -100);
  const last = offsetPosition(portals.at(-1), -100, 100);
  expect([findTunnelId(first, last), findTunnelId(last, first)]).toEqual([id, id]);
});

test.each(TOLLED_TUNNELS)('a 300 m gap beside a portal of $id matches nothing', ({ portals }) => {
  for (const portal of portals)
    expect(findTunnelId(portal, offsetPosition(portal, 300, 0))).toBeUndefined();
});

test('a signal that returns 800 m after the exit still matches', () => {
  expect(findTunnelId(KOWLOON_PORTAL, offsetPosition(ISLAND_PORTAL, -700, -380))).toBe(
    'cross-harbour',
  );
});

test.each([
  ['Central–Wan Chai Bypass', { lat: 22.2866, lng: 114.159 }, { lat: 22.289, lng: 114.191 }],
  ['Kai Tak Tunnel', { lat: 22.3205, lng: 114.1905 }, { lat: 22.3225, lng: 114.203 }],
])('a gap across the free %s matches nothing', (_name, from, to) => {
  expect([findTunnelId(from, to), findTunnelId(to, from)]).toEqual([undefined, undefined]);
});
