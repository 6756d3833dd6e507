import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseFpsCode } from '@/core/wallet/fps';
import type { CodeContent } from '@/core/wallet/qrCode';
import { Card } from '@/ui/components/Card';
import { LabelledInput, type LabelledInputProps } from '@/ui/components/LabelledInput';
import { Notice } from '@/ui/components/Notice';
import { Typography } from '@/ui/components/Typography';

import { CodeImage } from './CodeImage';
import { useCodeWarning } from './useCodeWarning';

const PREVIEW_SIDE = 160;

interface CodeFieldsProps {
  code: CodeContent;
  labelField: Pick<LabelledInputProps, 'value' | 'onChange' | 'error'>;
}

/** A code with whom it pays, its warnings and its label. The payload is only ever shown as text. */
export function CodeFields({ code, labelField }: CodeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const warning = useCodeWarning(code.payload);
  const recipient = parseFpsCode(code.payload)?.recipient;
  return (
    <>
      {warning ? <Notice message={`${warning} ${t('walletImport.limitAdvice')}`} /> : null}
      <Card>
        <CodeImage code={code} side={PREVIEW_SIDE} />
        {recipient ? (
          <Typography variant="strong" align="center">
            {t('wallet.recipient', { recipient })}
          </Typography>
        ) : (
          <Typography variant="caption" color="quiet" align="center" numberOfLines={2}>
            {code.payload}
          </Typography>
        )}
      </Card>
      <LabelledInput
        label={t('wallet.label')}
        hint={t('wallet.labelHint')}
        isOptional
        {...labelField}
      />
    </>
  );
}
