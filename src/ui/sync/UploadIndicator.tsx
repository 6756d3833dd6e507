import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppServices, useDriver, useRecords } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { Typography } from '@/ui/components/Typography';

const ICONS = { restoring: CloudDownload, refused: CloudAlert, pending: CloudOff };

function useUploadStatus(): keyof typeof ICONS | null {
  const { sync } = useDriver();
  const isRestoring = useStore(sync, (state) => state.isRestoring);
  const hasFailed = useStore(sync, (state) => state.hasFailed);
  const hasUnsent = useRecords((state) => state.unsentEntries.length > 0);
  const hasRefused = useRecords((state) =>
    state.unsentEntries.some(({ upload }) => upload === 'refused'),
  );
  if (hasRefused) return 'refused';
  // An upload that is merely on its way is not shown, or the sign would blink at every fare.
  if (hasUnsent && hasFailed) return 'pending';
  return isRestoring ? 'restoring' : null;
}

/** One quiet line while the phone and the server differ, and nothing otherwise. */
export function UploadIndicator(): ReactElement | null {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const isSignInDeferred = useStore(session, (state) => state.isSignInDeferred);
  const status = useUploadStatus();

  if (isSignInDeferred) {
    return (
      <ActionButton
        variant="link"
        icon={CloudOff}
        label={t('sync.signInToUpload')}
        onPress={() => session.setSignInDeferred(false)}
      />
    );
  }
  if (!status) return null;
  return (
    <Inline role="status">
      <Glyph icon={ICONS[status]} color="quiet" size={16} />
      <Typography variant="caption" color="quiet">
        {t(`sync.${status}`)}
      </Typography>
    </Inline>
  );
}
