import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Inline } from '@/ui/components/Inline';
import { MoneyFigure } from '@/ui/components/MoneyFigure';
import { Typography } from '@/ui/components/Typography';

interface TotalRowProps {
  label: string;
  hint?: string;
  /** Undefined while the form is incomplete or invalid. */
  amountHkd: number | undefined;
  fixedDecimal?: boolean;
}

/** A calculator's result. It is pinned, so that it stays in sight above the keyboard. */
export function TotalRow({ label, hint, amountHkd, fixedDecimal }: TotalRowProps): ReactElement {
  return (
    <Inline aria-live="polite">
      <View style={{ flex: 1 }}>
        <Typography variant="strong" maxScale={1.3}>
          {label}
        </Typography>
        {hint ? (
          <Typography variant="caption" color="quiet" maxScale={1.15}>
            {hint}
          </Typography>
        ) : null}
      </View>
      {amountHkd === undefined ? (
        <Typography variant="figureLarge" color="quiet" aria-hidden>
          –
        </Typography>
      ) : (
        <MoneyFigure amountHkd={amountHkd} fixedDecimal={fixedDecimal} testID="estimate" />
      )}
    </Inline>
  );
}
