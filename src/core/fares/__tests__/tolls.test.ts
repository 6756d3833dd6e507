import { BUNDLED_TUNNELS } from '../../tunnels/bundled';
import { NO_TOLLS, sumTolls, toggleTunnel } from '../tolls';

const toggleTunnels = (ids, selection = NO_TOLLS) =>
  ids
    .map((id) => BUNDLED_TUNNELS.find((tunnel) => tunnel.id === id))
    .reduce((current, tunnel) => toggleTunnel(current, tunnel, BUNDLED_TUNNELS), selection);

test.each([
  [['western-harbour'], 50],
  [['tai-lam'], 28],
  [['tai-lam', 'western-harbour', 'aberdeen'], 86],
  [['eastern-harbour', 'western-harbour'], 50],
  [['cross-harbour', 'western-harbour', 'cross-harbour'], 50],
  [['lion-rock', 'lion-rock'], 0],
])('toggling %j gives tolls of %d', (ids, expectedHkd) => {
  expect(sumTolls(toggleTunnels(ids), BUNDLED_TUNNELS)).toBe(expectedHkd);
});

test.each(['crossHarbourStand', 'sameSide'])(
  'the exemption %s removes the return toll',
  (returnTollRule) => {
    expect(sumTolls({ ...toggleTunnels(['cross-harbour']), returnTollRule }, BUNDLED_TUNNELS)).toBe(
      25,
    );
  },
);

test('changing the crossing keeps the cross-harbour stand exemption', () => {
  const fromStand = { ...toggleTunnels(['cross-harbour']), returnTollRule: 'crossHarbourStand' };
  expect(
    sumTolls(toggleTunnels(['eastern-harbour', 'cross-harbour'], fromStand), BUNDLED_TUNNELS),
  ).toBe(25);
});

test('a typed amount is added to the picked tunnels', () => {
  expect(sumTolls({ ...toggleTunnels(['lion-rock']), typedHkd: 12.1 }, BUNDLED_TUNNELS)).toBe(20.1);
});
