import { router } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppServices } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { Notice } from '@/ui/components/Notice';
import { Page } from '@/ui/components/Page';
import { AppleSignIn } from '@/ui/signIn/AppleSignIn';
import { CodeStep } from '@/ui/signIn/CodeStep';
import { EmailStep } from '@/ui/signIn/EmailStep';
import { SignInHeader } from '@/ui/signIn/SignInHeader';

export default function SignInRoute(): ReactElement {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const expiredEmail = useStore(session, ({ account }) =>
    account?.status === 'expired' ? account.email : null,
  );
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const isOnline = useIsOnline();

  function showCodeStep(sentTo: string): void {
    setEmail(sentTo);
    setIsCodeSent(true);
  }

  return (
    <Page kind="root">
      <SignInHeader />
      {!isOnline && <Notice icon={WifiOff} message={t('signIn.offline')} />}
      {expiredEmail && (
        <Notice
          message={t('signIn.expired', { email: expiredEmail })}
          action={{
            label: t('signIn.useLocalRecords'),
            onPress: () => session.setSignInDeferred(true),
          }}
        />
      )}
      {isCodeSent ? (
        <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <>
          <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
          <AppleSignIn />
          <ActionButton
            variant="link"
            label={t('privacy.title')}
            onPress={() => router.navigate('/privacy')}
          />
        </>
      )}
    </Page>
  );
}
