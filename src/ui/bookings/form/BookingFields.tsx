import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDraft, BookingFormValues } from '@/core/bookings/bookingForm';
import type { PastedBooking, PastedField } from '@/core/paste/parseBookingMessage';
import { formatPhone } from '@/core/phone';
import type { DraftForm } from '@/hooks/useDraft';
import { AmountInput, LabelledInput, type LabelledInputProps } from '@/ui/components/LabelledInput';
import { OptionGroup } from '@/ui/components/OptionGroup';

import { ClashNotice } from '../ClashNotice';
import { DoubtMark } from './DoubtMark';
import { PickupTimeInput } from './PickupTimeInput';
import { ReminderInput } from './ReminderInput';
import { SuggestionList } from './SuggestionList';

type TextField = Exclude<PastedField, 'pickupAt'>;

const SUGGESTION_KINDS: Partial<Record<TextField, 'passenger' | 'address'>> = {
  pickupAddress: 'address',
  dropoffAddress: 'address',
  passengerName: 'passenger',
};

interface BookingFieldsProps {
  form: DraftForm<BookingDraft, BookingFormValues>;
  bookingId: string;
  now: number;
  message: PastedBooking | undefined;
  doubtfulFields: readonly PastedField[];
}

export function BookingFields({
  form,
  bookingId,
  now,
  message,
  doubtfulFields,
}: BookingFieldsProps): ReactElement {
  const { t } = useTranslation();
  // Kept after a blur, so that the suggestions stay when the driver puts the keyboard away.
  const [suggestingField, setSuggestingField] = useState<TextField | null>(null);
  const { draft } = form;

  function renderTextField(
    field: TextField,
    inputProps: Partial<LabelledInputProps> = {},
    Input = LabelledInput,
  ): ReactElement {
    const suggestionKind = SUGGESTION_KINDS[field];
    return (
      <DoubtMark isShown={doubtfulFields.includes(field)}>
        <Input
          label={t(`bookingForm.fields.${field}`)}
          isOptional={field !== 'pickupAddress'}
          autoCorrect={false}
          autoComplete="off"
          onFocus={() => setSuggestingField(field)}
          {...inputProps}
          {...form.bind(field)}
        />
        {suggestionKind && field === suggestingField && (
          <SuggestionList
            kind={suggestionKind}
            typedText={draft[field]}
            onPick={({ text, phone }) => {
              form.change({ [field]: text, ...(phone && { passengerPhone: formatPhone(phone) }) });
              setSuggestingField(null);
            }}
          />
        )}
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
      <ReminderInput pickupAt={draft.pickupAt} now={now} {...form.bind('reminderMin')} />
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
      <LabelledInput
        label={t('bookingForm.fields.note')}
        isOptional
        multiline
        {...form.bind('note')}
      />
    </>
  );
}
