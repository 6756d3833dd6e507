import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/ui/components/ActionButton';
import { LoadFailure } from '@/ui/components/BlankSlate';
import { Page } from '@/ui/components/Page';

import { goHome } from './goBack';

/** Replaces a screen that threw while rendering. The other screens and the services keep running. */
export function ScreenFailure({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page kind="root" footer={<ActionButton label={t('common.goHome')} onPress={goHome} />}>
      <LoadFailure message={t('common.screenFailed')} onRetry={retry} />
    </Page>
  );
}
