import { jsx, jsxs } from 'react/jsx-runtime';

export const ACTIVITY_CONTENT = {
  title: 'Next booking',
  timeText: '23:40',
  pickupText: '機場',
  dropoffText: '→ 太古城',
  finishedText: 'The pickup time has passed',
  startMs: Date.parse('2027-01-07T07:40:00Z'),
  pickupMs: Date.parse('2027-01-07T15:40:00Z'),
  endMs: Date.parse('2027-01-07T16:10:00Z'),
  path: '/booking/b1',
  channelId: 'next-booking',
};

/**
 * Evaluates a serialised layout with only `uiGlobals` and the JSX runtime in scope, as the widget
 * runtime does, and returns the props of each section's element tree as JSON.
 */
export function evaluateLayout(source, uiGlobals, environment) {
  const scope = { ...uiGlobals, _jsx: jsx, _jsxs: jsxs };
  const renderLayout = new Function(...Object.keys(scope), `return (${source})`)(
    ...Object.values(scope),
  );
  const sections = Object.entries(renderLayout(ACTIVITY_CONTENT, environment));
  const keepProps = (_key, value) => value?.props ?? value;
  return Object.fromEntries(
    sections.map(([name, tree]) => [name, JSON.stringify(tree, keepProps)]),
  );
}
