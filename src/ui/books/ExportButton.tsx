import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Instant } from '@/core/time';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDriver, usePorts } from '@/hooks/useServices';
import type { ExportOptions } from '@/services/books';
import { loadAllRecords } from '@/services/books/completeness';
import { ActionButton, type ActionVariant } from '@/ui/components/ActionButton';
import { Notice } from '@/ui/components/Notice';
import { Typography } from '@/ui/components/Typography';
import { useAction } from '@/ui/interaction/useAction';
import { gap } from '@/ui/theme';

/** Lets the busy label draw before building the file blocks the JavaScript thread. */
const RENDER_DELAY_MS = 30;

interface ExportButtonProps {
  label: string;
  variant?: ActionVariant;
  disabled?: boolean;
  /** The start of the exported period. Without it, the export waits for every record. */
  since?: Instant;
  onExport(options: ExportOptions): Promise<void>;
}

/**
 * Runs `onExport` once this phone has all of the account's records, and otherwise asks first.
 * Its messages are inline, so that it can be used inside a dialog.
 */
export function ExportButton({
  label,
  since,
  onExport,
  ...buttonProps
}: ExportButtonProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = usePorts();
  const { records, sync } = useDriver();
  const isOnline = useIsOnline();
  const hasSyncFailed = useStore(sync, (state) => state.hasFailed);
  const [problem, setProblem] = useState<'incomplete' | 'failed' | null>(null);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const exportFile = useAction(
    async ({ allowsPartial }: { allowsPartial: boolean }) => {
      setProblem(null);
      await new Promise<void>((resolve) => clock.schedule(resolve, RENDER_DELAY_MS));
      const isComplete = await loadAllRecords(records, sync, since);
      // After a long restore, the share sheet must not open over another screen.
      if (!isMounted.current) return;
      if (isComplete || allowsPartial) await onExport({ isPartial: !isComplete });
      else setProblem('incomplete');
    },
    () => setProblem('failed'),
  );

  return (
    <View style={styles.stack}>
      {problem === 'failed' && <Notice message={t('exporting.failed')} />}
      {problem === 'incomplete' && !exportFile.isBusy && (
        <Notice
          message={t('exporting.incomplete')}
          action={{
            label: t('exporting.exportPartial'),
            onPress: () => exportFile.run({ allowsPartial: true }),
          }}
        />
      )}
      {!problem && (!isOnline || hasSyncFailed) && (
        <Typography variant="caption" color="quiet">
          {t('exporting.offline')}
        </Typography>
      )}
      <ActionButton
        {...buttonProps}
        icon={Share}
        label={exportFile.isBusy ? t('exporting.preparing') : label}
        onPress={() => exportFile.run({ allowsPartial: false })}
        isBusy={exportFile.isBusy}
      />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: gap.sm } });
