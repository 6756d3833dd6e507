import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardKind } from '@/core/contract/info';
import type { Info } from '@/hooks/useInfo';
import { Inline } from '@/ui/components/Inline';
import { Tag } from '@/ui/components/Tag';
import { Typography } from '@/ui/components/Typography';

import { useInfoFormats } from './useInfoFormats';

interface UpdatedLineProps {
  info: Info<CardKind>;
  isOnCautionGround?: boolean;
}

/** "Updated hh:mm", with the stale label where it applies. */
export function UpdatedLine({ info, isOnCautionGround }: UpdatedLineProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDatedTime } = useInfoFormats();
  if (info.fetchedAt === null) return null;
  return (
    <Inline wrap style={{ flexShrink: 1 }}>
      <Typography variant="caption" color={isOnCautionGround ? 'caution' : 'quiet'}>
        {t('info.updated', { time: formatDatedTime(info.fetchedAt, info.now) })}
      </Typography>
      {info.staleReason && (
        <Tag label={t('info.stale')} tone={isOnCautionGround ? 'loss' : 'caution'} />
      )}
    </Inline>
  );
}
