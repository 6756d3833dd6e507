import History from 'lucide-react-native/icons/history';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { BookingDraft } from '@/core/bookings/bookingForm';
import { findSuggestions, indexAddresses, indexPassengers } from '@/core/bookings/suggestions';
import { formatPhone } from '@/core/phone';
import { useRecords } from '@/hooks/useServices';
import { joinParts } from '@/i18n/joinParts';
import { ActionButton } from '@/ui/components/ActionButton';
import { gap } from '@/ui/theme';

const INDEX_BUILDERS: Partial<Record<keyof BookingDraft, typeof indexAddresses>> = {
  pickupAddress: indexAddresses,
  dropoffAddress: indexAddresses,
  passengerName: indexPassengers,
};

interface SuggestionBarProps {
  field: keyof BookingDraft;
  typedText: string;
  onPick(edits: Partial<BookingDraft>): void;
}

/** Past passengers or addresses from the driver's own bookings, in one line above the keyboard. */
export function SuggestionBar({
  field,
  typedText,
  onPick,
}: SuggestionBarProps): ReactElement | null {
  const { t } = useTranslation();
  const bookings = useRecords((state) => state.bookings);
  const index = useMemo(() => INDEX_BUILDERS[field]?.(bookings), [field, bookings]);
  const suggestions = index ? findSuggestions(index, typedText) : [];
  if (suggestions.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {suggestions.map(({ text, phone }) => {
        const passengerPhone = phone && formatPhone(phone);
        const label = joinParts([text, passengerPhone]);
        return (
          <ActionButton
            key={text + phone}
            variant="pill"
            icon={History}
            label={label}
            aria-label={t('bookingForm.useSuggestion', { text: label })}
            onPress={() => onPick({ [field]: text, ...(passengerPhone && { passengerPhone }) })}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -gap.lg },
  content: { paddingHorizontal: gap.lg, gap: gap.sm },
});
