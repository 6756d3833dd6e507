import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shift } from '@/core/contract/shift';
import { formatAmount, formatHkd } from '@/core/money';
import { useNow } from '@/hooks/useNow';
import { usePorts } from '@/hooks/useServices';
import { buildHandoverSheet, formatHandoverText } from '@/services/books/handover';
import { ActionButton } from '@/ui/components/ActionButton';
import { Divider } from '@/ui/components/Card';
import { Dialog } from '@/ui/components/Dialog';
import { DialogActions } from '@/ui/components/DialogActions';
import { FigureLine } from '@/ui/components/FigureLine';
import { Inline } from '@/ui/components/Inline';
import { Notice } from '@/ui/components/Notice';
import { Typography } from '@/ui/components/Typography';
import { useAction } from '@/ui/interaction/useAction';
import { gap } from '@/ui/theme';

function HandoverDialog({ shift, onClose }: { shift: Shift; onClose(): void }): ReactElement {
  const { t, i18n } = useTranslation();
  const { shareText } = usePorts();
  const [hasFailed, setHasFailed] = useState(false);
  const sheet = buildHandoverSheet(shift, useNow(), i18n);
  const shareSheet = useAction(
    () => shareText(formatHandoverText(sheet)).then(() => setHasFailed(false)),
    () => setHasFailed(true),
  );

  const footer = (
    <>
      {hasFailed && <Notice message={t('handover.shareFailed')} />}
      <DialogActions
        confirmLabel={t('handover.share')}
        dismissLabel={t('common.close')}
        onConfirm={shareSheet.run}
        onDismiss={onClose}
        isBusy={shareSheet.isBusy}
      />
    </>
  );

  return (
    <Dialog title={sheet.title} onDismiss={onClose} footer={footer}>
      <Typography color="quiet">{sheet.subtitles.join('\n')}</Typography>
      {sheet.sections.map(({ total, lines }) => (
        <View key={total.label} style={styles.section}>
          <Divider />
          <Inline spread wrap accessible>
            <Typography variant="strong">{total.label}</Typography>
            <Typography variant="figure" color={total.amountHkd < 0 ? 'loss' : 'ink'}>
              {formatHkd(total.amountHkd)}
            </Typography>
          </Inline>
          {lines.map(({ label, amountHkd }) => (
            <FigureLine key={label} label={label} figure={formatAmount(amountHkd)} />
          ))}
        </View>
      ))}
    </Dialog>
  );
}

export function HandoverButton({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionButton
        variant="pill"
        icon={Share}
        label={t('handover.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <HandoverDialog shift={shift} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: gap.xs },
});
