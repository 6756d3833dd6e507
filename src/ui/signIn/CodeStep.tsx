import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { extractCode } from '@/core/contract/auth';
import { SECOND_MS } from '@/core/time';
import { useNow } from '@/hooks/useNow';
import { useAppServices } from '@/hooks/useServices';
import type { SignInProblem } from '@/services/session/emailSignIn';
import { ActionButton } from '@/ui/components/ActionButton';
import { LabelledInput } from '@/ui/components/LabelledInput';
import { Typography } from '@/ui/components/Typography';
import { useAction } from '@/ui/interaction/useAction';

const RESEND_DELAY_MS = 30 * SECOND_MS;

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { emailSignIn } = useAppServices();
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<SignInProblem | 'invalidCode' | null>(null);
  const seconds = Math.ceil((sentAt + RESEND_DELAY_MS - now) / SECOND_MS);

  const verifyCode = useAction(async (code: string | undefined) => {
    setProblem(code ? await emailSignIn.verifyCode(email, code) : 'invalidCode');
  });

  const resendCode = useAction(async () => {
    const failure = await emailSignIn.requestCode(email);
    setProblem(failure);
    if (failure) return;
    setSentAt(now);
    setText('');
  });

  function changeText(typed: string): void {
    const code = extractCode(typed);
    setText(code ?? typed);
    setProblem(null);
    if (code && code !== text) verifyCode.run(code);
  }

  return (
    <>
      <Typography>{t('signIn.codeSentTo', { email })}</Typography>
      <LabelledInput
        label={t('signIn.code')}
        error={problem ? t(`signIn.${problem}`) : undefined}
        value={text}
        onChange={changeText}
        variant="figure"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <ActionButton
        label={t('signIn.submit')}
        onPress={() => verifyCode.run(extractCode(text))}
        disabled={verifyCode.isBusy}
      />
      <ActionButton
        variant="secondary"
        label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
        disabled={seconds > 0 || resendCode.isBusy}
        onPress={resendCode.run}
      />
      <ActionButton variant="link" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
    </>
  );
}
