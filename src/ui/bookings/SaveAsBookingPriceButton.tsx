import type { ReactElement } from 'react';

export function SaveAsBookingPriceButton(price: {
  priceHkd: number;
  priceMode: 'fixed' | 'hourly';
}): ReactElement | null {
  return null;
}
