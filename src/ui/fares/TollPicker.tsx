import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { pickText } from '@/core/contract/bilingual';
import { parseBlankAsZero, parseTollsHkd } from '@/core/fares/inputs';
import { RETURN_TOLL_RULES, sumTolls, toggleTunnel, type TollSelection } from '@/core/fares/tolls';
import { formatAmount, formatHkd } from '@/core/money';
import type { Tunnel } from '@/core/tunnels/tunnel';
import { useFormats } from '@/hooks/useFormats';
import { useTunnels } from '@/hooks/useTunnels';
import { ActionButton } from '@/ui/components/ActionButton';
import { CardList } from '@/ui/components/Card';
import { SectionHeading } from '@/ui/components/SectionHeading';

import { CheckRow } from './CheckRow';
import { describeProblem } from './describeProblem';
import { Overlay } from './Overlay';
import { InputTile } from './FigureTiles';

interface TollPickerProps {
  value: TollSelection;
  onChange(selection: TollSelection): void;
  onClose(): void;
}

export function TollPicker({ value, onChange, onClose }: TollPickerProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const tunnels = useTunnels().filter((tunnel) => tunnel.taxiTollHkd > 0);
  const crossings = tunnels.filter((tunnel) => tunnel.isHarbourCrossing);
  const [typedText, setTypedText] = useState(String(value.typedHkd || ''));
  const typedError = describeProblem(t, parseTollsHkd(typedText));

  function changeTypedText(text: string): void {
    const amount = parseBlankAsZero(text, parseTollsHkd);
    setTypedText(text);
    onChange({ ...value, typedHkd: amount.ok ? amount.value : 0 });
  }

  const renderTunnel = (tunnel: Tunnel): ReactElement => (
    <CheckRow
      key={tunnel.id}
      label={pickText(tunnel.shortName, locale)}
      figure={`$${formatAmount(tunnel.taxiTollHkd)}`}
      isChecked={value.tunnelIds.includes(tunnel.id)}
      onPress={() => onChange(toggleTunnel(value, tunnel, tunnels))}
    />
  );

  const footer = (
    <ActionButton
      icon={Check}
      label={
        typedError
          ? t('tolls.checkTyped')
          : `${t('common.done')} · ${formatHkd(sumTolls(value, tunnels))}`
      }
      disabled={typedError !== undefined}
      onPress={onClose}
    />
  );
  return (
    <Overlay title={t('tolls.title')} footer={footer} onDismiss={onClose}>
      <InputTile
        label={t('tolls.typed')}
        value={typedText}
        onChange={changeTypedText}
        error={typedError}
      />
      <SectionHeading>{t('tolls.harbourCrossings')}</SectionHeading>
      <CardList>{crossings.map(renderTunnel)}</CardList>
      {crossings.some((tunnel) => value.tunnelIds.includes(tunnel.id)) && (
        <View role="radiogroup" aria-label={t('tolls.return')}>
          <CardList>
            {RETURN_TOLL_RULES.map((rule) => (
              <CheckRow
                key={rule}
                role="radio"
                label={t(`tolls.returnRules.${rule}`)}
                isChecked={rule === value.returnTollRule}
                onPress={() => onChange({ ...value, returnTollRule: rule })}
              />
            ))}
          </CardList>
        </View>
      )}
      <SectionHeading>{t('tolls.otherTunnels')}</SectionHeading>
      <CardList>{tunnels.filter((tunnel) => !tunnel.isHarbourCrossing).map(renderTunnel)}</CardList>
    </Overlay>
  );
}
