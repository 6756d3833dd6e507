import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDraft, BookingFormValues } from '@/core/bookings/bookingForm';
import type { PastedBooking, PastedField } from '@/core/paste/parseBookingMessage';
import type { DraftForm } from '@/hooks/useDraft';
import { AmountInput, LabelledInput, type LabelledInputProps } from '@/ui/components/LabelledInput';
import { OptionGroup } from '@/ui/components/OptionGroup';

import { ClashNotice } from '../ClashNotice';
import { DoubtMark } from './DoubtMark';
import { PickupTimeInput } from './PickupTimeInput';
import { ReminderInput } from './ReminderInput';

export type TextFieldName = Exclude<PastedField, 'pickupAt'> | 'note';

interface BookingFieldsProps {
  form: DraftForm<BookingDraft, BookingFormValues>;
  bookingId: string;
  now: number;
  /** False while the pickup time and the lead are as stored, so that saving sets no new reminder. */
  isRescheduled: boolean;
  message: PastedBooking | undefined;
  doubtfulFields: readonly (keyof BookingDraft)[];
  onFocusField(field: TextFieldName): void;
}

export function BookingFields({
  form,
  bookingId,
  now,
  isRescheduled,
  message,
  doubtfulFields,
  onFocusField,
}: BookingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { draft } = form;

  function renderTextField(
    field: TextFieldName,
    inputProps: Partial<LabelledInputProps> = {},
    Input = LabelledInput,
  ): ReactElement {
    return (
      <DoubtMark isShown={doubtfulFields.includes(field)}>
        <Input
          label={t(`bookingForm.fields.${field}`)}
          isOptional={field !== 'pickupAddress'}
          autoCorrect={false}
          autoComplete="off"
          onFocus={() => onFocusField(field)}
          {...inputProps}
          {...form.bind(field)}
        />
      </DoubtMark>
    );
  }

  return (
    <>
      <DoubtMark isShown={doubtfulFields.includes('pickupAt')}>
        <PickupTimeInput pasted={message} now={now} {...form.bind('pickupAt')} />
      </DoubtMark>
      {draft.pickupAt !== null && (
        <ClashNotice booking={{ id: bookingId, pickupAt: draft.pickupAt }} now={now} />
      )}
      <ReminderInput
        pickupAt={isRescheduled ? draft.pickupAt : null}
        now={now}
        {...form.bind('reminderMin')}
      />
      {renderTextField('pickupAddress')}
      {renderTextField('dropoffAddress')}
      {renderTextField('passengerName', { autoCapitalize: 'words' })}
      {renderTextField('passengerPhone', { inputMode: 'tel' })}
      {renderTextField('priceHkd', {}, AmountInput)}
      {draft.priceHkd.trim() !== '' && (
        <OptionGroup
          label={t('bookingForm.fields.priceMode')}
          hidesLabel
          options={['fixed', 'hourly'] as const}
          getLabel={(mode) => t(`bookings.priceModes.${mode}`)}
          {...form.bind('priceMode')}
        />
      )}
      {renderTextField('flightNo', {
        autoCapitalize: 'characters',
        hint: t('bookingForm.flightHint'),
      })}
      {renderTextField('note', { multiline: true })}
    </>
  );
}
