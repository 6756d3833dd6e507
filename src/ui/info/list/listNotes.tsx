import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardKind, InfoCredit } from '@/core/contract/info';
import { useFormats } from '@/hooks/useFormats';
import type { Info } from '@/hooks/useInfo';
import { Inline } from '@/ui/components/Inline';
import { Notice } from '@/ui/components/Notice';
import { TextScaleLimit } from '@/ui/components/TextScaleLimit';
import { Typography } from '@/ui/components/Typography';
import { gap } from '@/ui/theme';

import { UpdatedLine } from '../UpdatedLine';
import { useInfoFormats } from '../useInfoFormats';
import { useOpenedAlert } from './useOpenedAlert';

interface ListPreambleProps {
  info: Info<CardKind>;
  refreshButton: ReactElement;
}

/** A list's age, why it is stale, and the alert that opened it unless an item says the same. */
export function ListPreamble({ info, refreshButton }: ListPreambleProps): ReactElement {
  const { t } = useTranslation();
  const { localize, formatDatedTime } = useInfoFormats();
  const alert = useOpenedAlert();
  const alertLines = alert && [
    `${formatDatedTime(alert.createdAt, info.now)} ${localize(alert.title)}`,
    localize(alert.body),
  ];
  return (
    <>
      <TextScaleLimit maxScale={1.3}>
        <Inline spread wrap style={{ marginBottom: -gap.sm }}>
          <UpdatedLine info={info} />
          {refreshButton}
        </Inline>
      </TextScaleLimit>
      {info.staleReason && (
        <Typography variant="caption" color="caution">
          {t(`info.staleReasons.${info.staleReason}`)}
        </Typography>
      )}
      {alertLines && !info.items.some(({ id }) => id === alert.itemId) && (
        <Notice icon={BellRing} message={alertLines.join('\n').trim()} />
      )}
    </>
  );
}

export function SourceCredits({
  credits,
}: {
  credits: readonly InfoCredit[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { localize } = useInfoFormats();
  if (credits.length === 0) return null;
  const lines = credits.map(({ name, asOf }) =>
    asOf
      ? t('info.sourceAsOf', { name: localize(name), date: formatDate(asOf) })
      : t('info.source', { name: localize(name) }),
  );
  return (
    <Typography variant="caption" color="quiet" style={{ marginTop: gap.sm }}>
      {lines.join('\n')}
    </Typography>
  );
}
