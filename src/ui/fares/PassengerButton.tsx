import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Estimate } from '@/core/fares/estimate';
import { ActionButton } from '@/ui/components/ActionButton';
import { useIsLargeText } from '@/ui/theme';

import { PassengerView } from './PassengerView';

export function PassengerButton({ estimate }: { estimate: Estimate | null }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionButton
        variant="pill"
        icon={useIsLargeText() ? undefined : Languages}
        label={t('passengerView.open')}
        disabled={!estimate}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && estimate && <PassengerView estimate={estimate} onClose={() => setIsOpen(false)} />}
    </>
  );
}
