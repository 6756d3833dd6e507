import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CodeContent } from '@/core/wallet/qrCode';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card } from '@/ui/components/Card';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { Page } from '@/ui/components/Page';
import { Typography } from '@/ui/components/Typography';
import { useIsSettled } from '@/ui/interaction/useIsSettled';
import { goBack } from '@/ui/shell/goBack';

import { CodeImage } from '../CodeImage';

/** Fills the narrowest supported screen. */
const TEST_CODE_SIDE = 288;

export function SavedStep({ code }: { code: CodeContent }): ReactElement {
  const { t } = useTranslation();
  const isSettled = useIsSettled();
  return (
    <Page
      kind="modal"
      title={t('walletImport.title', { scheme: t(`wallet.schemes.${code.scheme}`) })}
      footer={<ActionButton label={t('common.done')} onPress={goBack} isBusy={!isSettled} />}
    >
      <Card accessible role="alert">
        <Inline>
          <Glyph icon={CircleCheck} color="gain" />
          <Typography variant="heading">{t('walletImport.savedTitle')}</Typography>
        </Inline>
        <Typography color="quiet">{t('walletImport.savedMessage')}</Typography>
      </Card>
      <CodeImage code={code} side={TEST_CODE_SIDE} />
    </Page>
  );
}
