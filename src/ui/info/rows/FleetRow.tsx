import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InfoItemOf } from '@/core/contract/info';
import { formatAmount } from '@/core/money';
import { formatPhone, parsePhone } from '@/core/phone';
import { usePorts } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { Tag } from '@/ui/components/Tag';

import { DetailLine, ItemCard, TagRow } from '../list/ItemCard';
import { useInfoFormats } from '../useInfoFormats';

export function FleetRow({ fleet }: { fleet: InfoItemOf<'fleet'> }): ReactElement {
  const { t } = useTranslation();
  const { openUrl } = usePorts();
  const { localize } = useInfoFormats();
  const phone = parsePhone(fleet.phone ?? '');
  return (
    <ItemCard title={localize(fleet.title)}>
      <DetailLine parts={[fleet.operator, localize(fleet.body), !phone.ok && fleet.phone]} />
      <TagRow>
        {fleet.fleetType && <Tag label={t(`fleets.types.${fleet.fleetType}`)} />}
        {fleet.plannedTaxiCount !== null && (
          <Tag label={t('fleets.planned', { size: formatAmount(fleet.plannedTaxiCount) })} />
        )}
      </TagRow>
      {phone.ok && (
        <ActionButton
          variant="secondary"
          icon={Phone}
          label={t('fleets.call', { phone: formatPhone(phone.value) })}
          // A device with no dialler rejects, and the number is on the button.
          onPress={() => void openUrl(`tel:${phone.value}`).catch(() => undefined)}
        />
      )}
    </ItemCard>
  );
}
