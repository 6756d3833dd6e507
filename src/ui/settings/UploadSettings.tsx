import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatClockTime } from '@/core/time';
import { useFormats } from '@/hooks/useFormats';
import { useAppServices, useDriver, useRecords } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card } from '@/ui/components/Card';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { Typography } from '@/ui/components/Typography';
import { useAction } from '@/ui/interaction/useAction';
import { gap } from '@/ui/theme';

import { RefusedRecords } from './RefusedRecords';

const GLYPHS = {
  pending: { icon: CloudUpload, color: 'ink' },
  refused: { icon: CloudAlert, color: 'loss' },
  restoring: { icon: CloudDownload, color: 'ink' },
  uploaded: { icon: CloudCheck, color: 'gain' },
} as const;

function useUploadSummary(): { status: keyof typeof GLYPHS; count: number } {
  const isRestoring = useStore(useDriver().sync, (state) => state.isRestoring);
  const entries = useRecords((state) => state.unsentEntries);
  const count = entries.length;
  if (entries.some(({ upload }) => upload === 'refused')) return { status: 'refused', count };
  if (count > 0) return { status: 'pending', count };
  return { status: isRestoring ? 'restoring' : 'uploaded', count };
}

export function UploadSettings(): ReactElement {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormats();
  const { session } = useAppServices();
  const { sync, account } = useDriver();
  const { hasFailed, lastSyncedAt } = useStore(sync);
  const needsSignIn = useStore(session, (state) => state.isSignInDeferred);
  const { status, count } = useUploadSummary();
  const syncNow = useAction(() => Promise.all([sync.retryRefused(), account.feedback.uploadNow()]));
  const idleTitle = t(status === 'restoring' ? 'sync.restoring' : 'upload.uploaded');

  return (
    <Card>
      <Inline role="status" style={styles.status}>
        <Glyph {...GLYPHS[status]} size={28} />
        <View style={styles.text}>
          <Typography variant="strong">
            {count > 0 ? t('upload.unsent', { count }) : idleTitle}
          </Typography>
          {lastSyncedAt !== null && (
            <Typography variant="caption" color="quiet">
              {t('upload.lastSynced', {
                day: formatMonthDay(lastSyncedAt),
                time: formatClockTime(lastSyncedAt),
              })}
            </Typography>
          )}
        </View>
      </Inline>
      {hasFailed && !needsSignIn && <Typography color="quiet">{t('upload.failed')}</Typography>}
      <RefusedRecords />
      {needsSignIn ? (
        <ActionButton
          variant="secondary"
          label={t('sync.signInToUpload')}
          onPress={() => session.setSignInDeferred(false)}
        />
      ) : (
        <ActionButton
          variant="secondary"
          icon={RefreshCw}
          label={t('upload.syncNow')}
          onPress={syncNow.run}
          disabled={syncNow.isBusy}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ status: { columnGap: gap.md }, text: { flex: 1 } });
