import type { ReactElement } from 'react';

import { formatClockTime, formatIsoDate } from '@/core/time';
import type { DateTimePickerProps } from '@/services/ports';

/** Lays the browser's own date or time input, invisible, over the app's control. */
export function BrowserDateTimePicker({
  mode,
  value,
  label,
  colors,
  onPick,
  children,
}: DateTimePickerProps): ReactElement {
  return (
    <div style={{ position: 'relative' }}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={mode === 'date' ? formatIsoDate(value) : formatClockTime(value)}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => event.target.value && onPick(event.target.value)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          boxSizing: 'border-box',
          opacity: 0,
          cursor: 'pointer',
          colorScheme: colors.scheme,
        }}
      />
    </div>
  );
}
