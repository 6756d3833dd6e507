import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { corner } from '@/ui/theme';

import { ActionButton } from './ActionButton';
import { Inline } from './Inline';

interface DialogActionsProps {
  /** Defaults to Save. */
  confirmLabel?: string;
  /** Defaults to Cancel. */
  dismissLabel?: string;
  isBusy: boolean;
  onConfirm(): void;
  onDismiss(): void;
}

/** A dialog's footer. It stays on one line under large text, to leave room above the keyboard. */
export function DialogActions(props: DialogActionsProps): ReactElement {
  const { confirmLabel, dismissLabel, isBusy, onConfirm, onDismiss } = props;
  const { t } = useTranslation();
  return (
    <Inline>
      <ActionButton
        variant="secondary"
        label={dismissLabel ?? t('common.cancel')}
        onPress={onDismiss}
        style={styles.button}
      />
      <ActionButton
        label={confirmLabel ?? t('common.save')}
        onPress={onConfirm}
        isBusy={isBusy}
        style={styles.button}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', borderRadius: corner.card },
});
