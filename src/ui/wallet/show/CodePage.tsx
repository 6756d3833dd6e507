import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCHEMES, type QrCode, type Scheme } from '@/core/wallet/qrCode';
import { joinParts } from '@/i18n/joinParts';
import { ActionButton } from '@/ui/components/ActionButton';
import { Inline } from '@/ui/components/Inline';
import { MoneyFigure } from '@/ui/components/MoneyFigure';
import { OptionGroup } from '@/ui/components/OptionGroup';
import { Page } from '@/ui/components/Page';
import { RoundButton } from '@/ui/components/RoundButton';
import { TextScaleLimit } from '@/ui/components/TextScaleLimit';
import { Typography } from '@/ui/components/Typography';
import { useIsSettled } from '@/ui/interaction/useIsSettled';
import { goBack } from '@/ui/shell/goBack';
import { gap } from '@/ui/theme';

import { MissingCode } from '../MissingCode';
import { useCodeWarning } from '../useCodeWarning';
import { useSlots } from '../useSlots';
import { ShownCode } from './ShownCode';

/** Larger text would leave the code too small to scan from the back seat. */
const MAX_TEXT_SCALE = 1.1;

function CodeCaption({ code }: { code: QrCode }): ReactElement {
  const { t } = useTranslation();
  const warning = useCodeWarning(code.payload);
  return (
    <View>
      <Typography variant="strong" align="center" numberOfLines={2}>
        {joinParts([t(`wallet.passenger.${code.scheme}`), code.label])}
      </Typography>
      {warning ? (
        <Typography variant="captionStrong" color="caution" align="center">
          {warning}
        </Typography>
      ) : null}
    </View>
  );
}

interface CodePageProps {
  /** The code to open on. If its slot is empty, the first other code is shown. */
  scheme: Scheme;
  amountHkd?: number;
  /** Takes the place of the Done button. */
  action?: ReactNode;
}

/** The full-screen code that a passenger scans. */
export function CodePage({ scheme, amountHkd, action }: CodePageProps): ReactElement {
  const { t } = useTranslation();
  const slots = useSlots();
  const isSettled = useIsSettled();
  const [chosenScheme, setChosenScheme] = useState(scheme);
  const schemes = SCHEMES.filter((option) => slots[option].status !== 'empty');
  const shownScheme = schemes.includes(chosenScheme) ? chosenScheme : (schemes[0] ?? chosenScheme);
  const slot = slots[shownScheme];
  const doneButton = <ActionButton label={t('common.done')} onPress={goBack} isBusy={!isSettled} />;

  return (
    <Page scrolls={false} footer={action ?? doneButton}>
      <TextScaleLimit maxScale={MAX_TEXT_SCALE}>
        <View style={styles.content}>
          <Inline spread>
            <View>
              <Typography role="heading" variant="title">
                {t('wallet.passenger.title')}
              </Typography>
              <Typography color="quiet">{t('wallet.passenger.subtitle')}</Typography>
            </View>
            <RoundButton icon={X} label={t('common.close')} onPress={goBack} />
          </Inline>
          {amountHkd !== undefined && (
            <View style={styles.amount}>
              <MoneyFigure amountHkd={amountHkd} isHero testID="amount-due" />
            </View>
          )}
          {slot.code ? <ShownCode code={slot.code} /> : <MissingCode status={slot.status} />}
          {schemes.length > 1 && (
            <View style={!isSettled && styles.inert}>
              <OptionGroup
                label={t('wallet.schemeChoice')}
                hidesLabel
                options={schemes}
                getLabel={(option) => t(`wallet.shortSchemes.${option}`)}
                value={shownScheme}
                onChange={setChosenScheme}
              />
            </View>
          )}
          {slot.code && <CodeCaption code={slot.code} />}
        </View>
      </TextScaleLimit>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: gap.lg, paddingTop: gap.sm, gap: gap.sm },
  amount: { alignItems: 'center', marginVertical: -gap.xs },
  inert: { pointerEvents: 'none' },
});
