import History from 'lucide-react-native/icons/history';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  findSuggestions,
  indexAddresses,
  indexPassengers,
  type Suggestion,
} from '@/core/bookings/suggestions';
import { joinParts } from '@/core/bookings/text';
import { formatPhone } from '@/core/phone';
import { useRecords } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { Inline } from '@/ui/components/Inline';
import { gap } from '@/ui/theme';

interface SuggestionListProps {
  kind: 'passenger' | 'address';
  typedText: string;
  onPick(suggestion: Suggestion): void;
}

/** Past passengers or addresses from the driver's own bookings. */
export function SuggestionList({
  kind,
  typedText,
  onPick,
}: SuggestionListProps): ReactElement | null {
  const { t } = useTranslation();
  const bookings = useRecords((state) => state.bookings);
  const index = useMemo(
    () => (kind === 'passenger' ? indexPassengers(bookings) : indexAddresses(bookings)),
    [kind, bookings],
  );
  const suggestions = findSuggestions(index, typedText);
  if (suggestions.length === 0) return null;

  return (
    <Inline wrap style={styles.list}>
      {suggestions.map((suggestion) => {
        const text = joinParts([
          suggestion.text,
          suggestion.phone && formatPhone(suggestion.phone),
        ]);
        return (
          <ActionButton
            key={suggestion.text + suggestion.phone}
            variant="pill"
            icon={History}
            label={text}
            aria-label={t('bookingForm.useSuggestion', { text })}
            onPress={() => onPick(suggestion)}
          />
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({ list: { rowGap: gap.sm } });
