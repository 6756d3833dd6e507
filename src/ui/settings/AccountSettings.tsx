import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppServices } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card } from '@/ui/components/Card';
import { Field } from '@/ui/components/Field';
import { Typography } from '@/ui/components/Typography';

import { SignOutButton } from './SignOutButton';

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionButton
      variant="danger"
      icon={Trash}
      label={t('deletion.title')}
      onPress={() => router.navigate('/settings/delete-account')}
    />
  );
}

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const email = useStore(useAppServices().session, (state) => state.account?.email);
  return (
    <Card>
      <Field label={t('settings.signedInAs')}>
        <Typography selectable variant="strong">
          {email}
        </Typography>
      </Field>
      <SignOutButton />
      <DeleteAccountButton />
    </Card>
  );
}
