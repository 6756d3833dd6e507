import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { emailSchema } from '@/core/contract/auth';
import { useAppServices } from '@/hooks/useServices';
import type { SignInProblem } from '@/services/session/emailSignIn';
import { ActionButton } from '@/ui/components/ActionButton';
import { LabelledInput } from '@/ui/components/LabelledInput';
import { useAction } from '@/ui/interaction/useAction';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const { emailSignIn } = useAppServices();
  const [text, setText] = useState(initialEmail);
  const [problem, setProblem] = useState<SignInProblem | 'invalidEmail' | null>(null);

  const sendCode = useAction(async () => {
    const email = emailSchema.safeParse(text).data;
    if (!email) return setProblem('invalidEmail');
    const failure = await emailSignIn.requestCode(email);
    setProblem(failure);
    if (!failure) onCodeSent(email);
  });

  return (
    <>
      <LabelledInput
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        error={problem ? t(`signIn.${problem}`) : undefined}
        value={text}
        onChange={(typed) => {
          setText(typed);
          setProblem(null);
        }}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => sendCode.run()}
      />
      <ActionButton
        icon={Mail}
        label={t('signIn.sendCode')}
        onPress={sendCode.run}
        disabled={sendCode.isBusy}
      />
    </>
  );
}
