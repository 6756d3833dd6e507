import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BOOKING_NOTE_LENGTH } from '@/core/contract/booking';
import { useDriver, usePorts } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { usePrompts } from '@/ui/components/Prompt';
import { useAction } from '@/ui/interaction/useAction';

interface PasteButtonProps {
  disabled?: boolean;
  /** Narrow enough to stay beside the page title on a small phone. */
  isCompact?: boolean;
}

/** Opens the form for a new booking, filled from the message on the clipboard. */
export function PasteButton({ disabled, isCompact }: PasteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { readClipboardText } = usePorts();
  const { pastedMessage } = useDriver().bookings;
  const { ask } = usePrompts();

  const showRefusal = (reason: 'pasteEmpty' | 'pasteTooLong'): void =>
    void ask({
      title: t(`bookingForm.${reason}Title`),
      message: t(`bookingForm.${reason}Message`),
    });

  const paste = useAction(
    async () => {
      const text = (await readClipboardText()).trim();
      if (text === '') return showRefusal('pasteEmpty');
      if (text.length > MAX_BOOKING_NOTE_LENGTH) return showRefusal('pasteTooLong');
      pastedMessage.setState(text);
      router.navigate('/booking/new?source=message');
    },
    () => showRefusal('pasteEmpty'),
  );

  return (
    <ActionButton
      variant="pill"
      icon={ClipboardPaste}
      label={t(isCompact ? 'bookingForm.pasteShort' : 'bookingForm.paste')}
      aria-label={t('bookingForm.paste')}
      onPress={paste.run}
      disabled={disabled}
      isBusy={paste.isBusy}
    />
  );
}
