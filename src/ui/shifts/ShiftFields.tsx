import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shift } from '@/core/contract/shift';
import type { ShiftDraft } from '@/core/shifts/shiftForm';
import { moveEndClockTime, moveStart, suggestEnd } from '@/core/shifts/shiftTimes';
import { formatClockTime } from '@/core/time';
import type { DraftForm } from '@/hooks/useDraft';
import { usePorts, useRecords } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { DateTimeInput } from '@/ui/components/DateTimeInput';
import { LabelledInput } from '@/ui/components/LabelledInput';
import { OptionGroup } from '@/ui/components/OptionGroup';

interface ShiftFieldsProps {
  form: Pick<DraftForm<ShiftDraft, object>, 'draft' | 'change' | 'bind'>;
  /** The stored shift. Without one the form adds a past shift, whose end cannot be cleared. */
  shift?: Shift;
}

export function ShiftFields({ form, shift }: ShiftFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = usePorts();
  const vehicles = useRecords((state) => state.vehicles);
  const { startAt, endAt } = form.draft;

  const plates = new Map<string | null, string>(vehicles.map(({ id, plate }) => [id, plate]));
  plates.set(null, t('shifts.noVehicle'));
  // A deleted or renamed vehicle still shows the plate that this shift was worked under.
  if (shift?.vehiclePlate) plates.set(shift.vehicleId, shift.vehiclePlate);

  return (
    <>
      <DateTimeInput
        label={t('shifts.start')}
        {...form.bind('startAt')}
        onChange={(picked) =>
          form.change(shift ? { startAt: picked } : moveStart({ startAt, endAt }, picked))
        }
      />
      {endAt === null ? (
        <ActionButton
          variant="secondary"
          label={t('shifts.setEnd')}
          onPress={() => form.change({ endAt: suggestEnd(startAt, clock.now()) })}
        />
      ) : (
        <DateTimeInput
          label={t('shifts.end')}
          value={endAt}
          error={form.bind('endAt').error}
          onChange={(picked, part) =>
            form.change({
              endAt:
                part === 'date'
                  ? picked
                  : moveEndClockTime(startAt, endAt, formatClockTime(picked)),
            })
          }
        />
      )}
      {shift && endAt !== null && (
        <ActionButton
          variant="link"
          label={t('shifts.clearEnd')}
          onPress={() => form.change({ endAt: null })}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
      {(vehicles.length > 0 || Boolean(shift?.vehiclePlate)) && (
        <OptionGroup
          label={t('shifts.vehicle')}
          options={[...plates.keys()]}
          getLabel={(id) => plates.get(id) ?? ''}
          {...form.bind('vehicleId')}
        />
      )}
      <LabelledInput label={t('shifts.note')} isOptional multiline {...form.bind('note')} />
    </>
  );
}
