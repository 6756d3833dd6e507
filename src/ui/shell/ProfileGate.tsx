import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppServices, useDriver, useRecords } from '@/hooks/useServices';
import { LoadFailure, Spinner } from '@/ui/components/BlankSlate';
import { Page } from '@/ui/components/Page';
import { ProfileSetup } from '@/ui/profile/ProfileSetup';
import { SignOutButton } from '@/ui/settings/SignOutButton';

/** Mounts its children once the driver has a profile, restored from the server or newly made. */
export function ProfileGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { sync } = useDriver();
  const hasProfile = useRecords((state) => state.profile !== null);
  const isOnServer = useStore(useAppServices().session, (state) => state.account?.profileExists);
  const isRestoring = useStore(sync, (state) => state.isRestoring);
  const hasFailed = useStore(sync, (state) => state.isRestoring && state.hasFailed);

  if (hasProfile) return children;
  if (!isOnServer || !isRestoring) return <ProfileSetup />;
  return (
    <Page kind="root" footer={hasFailed && <SignOutButton />}>
      {hasFailed ? (
        <LoadFailure message={t('sync.restoreFailed')} onRetry={sync.syncNow} />
      ) : (
        <Spinner label={t('sync.restoring')} />
      )}
    </Page>
  );
}
