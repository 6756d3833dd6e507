import './workbench.css';

import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AlertPanel } from './AlertPanel';
import { DevicePanel } from './DevicePanel';
import { GpsPanel } from './GpsPanel';
import { LockScreenPanel } from './LockScreenPanel';
import { MailboxPanel } from './MailboxPanel';
import { StorePanel } from './StorePanel';

const MIN_WIDE_WIDTH = 900;

/** On a wide window, the app at phone width between the panels. At phone width, the app alone. */
export function Workbench({ children }: PropsWithChildren): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WIDTH;
  return (
    <div className={isWide ? 'workbench wide' : 'workbench'}>
      {isWide && (
        <aside aria-label="Workbench: phone">
          <MailboxPanel />
          <DevicePanel />
          <StorePanel />
        </aside>
      )}
      <main>{children}</main>
      {isWide && (
        <aside aria-label="Workbench: surroundings">
          <LockScreenPanel />
          <GpsPanel />
          <AlertPanel />
        </aside>
      )}
    </div>
  );
}
