import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/ui/interaction/useAction';

import { ActionButton } from './ActionButton';
import { Page, type PageProps } from './Page';
import { Typography } from './Typography';

interface FormPageProps extends Pick<PageProps, 'title' | 'kind' | 'headerAction'> {
  /** Says so beside the button, since the field at fault may be scrolled out of sight. */
  hasProblems: boolean;
  saveLabel?: string;
  /** Pinned above the Save button, where the keyboard cannot hide it. */
  accessory?: ReactNode;
  onSave(): Promise<void>;
}

/** A modal page with a pinned Save button. */
export function FormPage({
  hasProblems,
  saveLabel,
  accessory,
  onSave,
  ...pageProps
}: PropsWithChildren<FormPageProps>): ReactElement {
  const { t } = useTranslation();
  const save = useAction(onSave);
  const footer = (
    <>
      {accessory}
      {hasProblems && (
        <Typography variant="captionStrong" color="loss" align="center" maxScale={1.3}>
          {t('common.checkFields')}
        </Typography>
      )}
      <ActionButton
        icon={Check}
        label={saveLabel ?? t('common.save')}
        onPress={save.run}
        isBusy={save.isBusy}
      />
    </>
  );
  return <Page kind="modal" footer={footer} {...pageProps} />;
}
