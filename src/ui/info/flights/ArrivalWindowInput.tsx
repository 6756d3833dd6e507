import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createTimeWindow, type TimeWindow } from '@/core/info/flights';
import { HOUR_MS, toMillis } from '@/core/time';
import { DateTimeInput } from '@/ui/components/DateTimeInput';
import { OptionGroup } from '@/ui/components/OptionGroup';

const OPTIONS = ['past', 'coming', 'custom'] as const;

/** A preset moves with the clock. A window that the driver picked stays fixed. */
export type WindowChoice = 'past' | 'coming' | TimeWindow;

export function resolveWindow(choice: WindowChoice, now: number): TimeWindow {
  if (choice === 'past') return createTimeWindow(now - HOUR_MS, HOUR_MS);
  return choice === 'coming' ? createTimeWindow(now, 3 * HOUR_MS) : choice;
}

interface ArrivalWindowInputProps {
  value: WindowChoice;
  now: number;
  onChange(choice: WindowChoice): void;
}

export function ArrivalWindowInput({
  value,
  now,
  onChange,
}: ArrivalWindowInputProps): ReactElement {
  const { t } = useTranslation();
  const option = typeof value === 'string' ? value : 'custom';
  const { startAt, endAt } = resolveWindow(value, now);
  const durationMs = toMillis(endAt) - toMillis(startAt);

  return (
    <>
      <OptionGroup
        hidesLabel
        label={t('flights.window')}
        options={OPTIONS}
        getLabel={(name) => t(`flights.windows.${name}`)}
        value={option}
        onChange={(name) => onChange(name === 'custom' ? { startAt, endAt } : name)}
      />
      {option === 'custom' && (
        <>
          <DateTimeInput
            label={t('flights.from')}
            value={startAt}
            onChange={(newStartAt) =>
              onChange(
                newStartAt < endAt
                  ? { startAt: newStartAt, endAt }
                  : createTimeWindow(toMillis(newStartAt), Math.max(durationMs, HOUR_MS)),
              )
            }
          />
          <DateTimeInput
            label={t('flights.to')}
            value={endAt}
            error={durationMs > 0 ? undefined : t('flights.endBeforeStart')}
            onChange={(newEndAt) => onChange({ startAt, endAt: newEndAt })}
          />
        </>
      )}
    </>
  );
}
