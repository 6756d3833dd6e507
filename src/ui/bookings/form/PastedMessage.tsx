import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PastedField } from '@/core/paste/parseBookingMessage';
import { Card } from '@/ui/components/Card';
import { Notice } from '@/ui/components/Notice';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { gap } from '@/ui/theme';

import type { Prefill } from './usePrefill';

const COLLAPSED_LINE_COUNT = 3;

interface PastedMessageProps extends Required<Pick<Prefill, 'message'>> {
  doubtfulFields: readonly PastedField[];
}

/** The message above the form that it filled. It names the doubtful fields, which may be off screen. */
export function PastedMessage({ message, doubtfulFields }: PastedMessageProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (Object.values(message.fields).every((value) => value === null)) {
    return <Notice message={t('bookingForm.pastedNothing')} />;
  }

  const fields = doubtfulFields
    .map((field) =>
      t(field === 'pickupAt' ? 'bookingForm.pickupTime' : `bookingForm.fields.${field}`),
    )
    .join(t('bookingForm.fieldSeparator'));
  return (
    <Tappable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Card style={styles.card}>
        <Typography
          variant={fields ? 'captionStrong' : 'caption'}
          color={fields ? 'caution' : 'quiet'}
        >
          {fields ? t('bookingForm.pastedDoubts', { fields }) : t('bookingForm.pasted')}
        </Typography>
        <Typography numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
          {message.text}
        </Typography>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({ card: { padding: gap.md, gap: gap.xs } });
