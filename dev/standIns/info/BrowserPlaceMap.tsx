import type { ReactElement } from 'react';

import { measureDistanceM, type Coordinates } from '@/core/geo';
import type { PlaceMapProps } from '@/services/info/ports';
import { PALETTES } from '@/ui/theme';

/** `initialRadiusM` in the units of the SVG's view box. */
const VIEW_RADIUS = 100;
const RING_FRACTIONS = [1 / 3, 2 / 3, 1, 4 / 3];
const PIN_OUTLINE = 'M0 0C-3-5-7-8-7-12.5a7 7 0 0 1 14 0C7-8 3-5 0 0Z';
const DRIVER_COLOR = '#1A73E8';

/** Draws the pins to scale, north up, on distance rings. It has no tiles and does not pan. */
export function BrowserPlaceMap(props: PlaceMapProps): ReactElement {
  const { initialCenter: center, initialRadiusM, pins, selectedId, driverPosition, colors } = props;
  const palette = PALETTES[colors.scheme];

  function getTransform({ lat, lng }: Coordinates): string {
    const eastM = Math.sign(lng - center.lng) * measureDistanceM(center, { ...center, lng });
    const southM = Math.sign(center.lat - lat) * measureDistanceM(center, { ...center, lat });
    const scale = VIEW_RADIUS / initialRadiusM;
    return `translate(${eastM * scale} ${southM * scale})`;
  }

  return (
    <svg
      data-testid="place-map"
      viewBox={[-1, -1, 2, 2].map((factor) => factor * VIEW_RADIUS).join(' ')}
      style={{ position: 'absolute', width: '100%', height: '100%', background: palette.key }}
    >
      {RING_FRACTIONS.map((fraction) => (
        <g key={fraction} aria-hidden>
          <circle r={fraction * VIEW_RADIUS} fill="none" stroke={palette.quiet} strokeWidth={0.2} />
          <text
            x={2}
            y={8 - fraction * VIEW_RADIUS}
            fill={palette.quiet}
            style={{ font: '7px system-ui' }}
          >
            {Math.round(fraction * initialRadiusM)} m
          </text>
        </g>
      ))}
      {driverPosition && (
        <circle transform={getTransform(driverPosition)} r={4} fill={DRIVER_COLOR} stroke="white" />
      )}
      {[...pins].reverse().map((pin) => (
        <path
          key={pin.id}
          role="button"
          aria-label={pin.title}
          d={PIN_OUTLINE}
          transform={getTransform(pin)}
          fill={pin.id === selectedId ? colors.selectedPin : colors.pin}
          stroke={palette.ink}
          strokeWidth={0.6}
          onClick={() => props.onSelect(pin.id)}
        />
      ))}
    </svg>
  );
}
