import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrafficItem } from '@/core/info/traffic';
import { Tag } from '@/ui/components/Tag';
import { Typography } from '@/ui/components/Typography';

import { DetailLine, ItemCard, TagRow } from '../list/ItemCard';
import { useInfoFormats } from '../useInfoFormats';

export function TrafficRow({ item, now }: { item: TrafficItem; now: number }): ReactElement {
  const { t } = useTranslation();
  const { localize, formatDatedTime } = useInfoFormats();
  const title = localize(item.title);
  const body = localize(item.body);
  return (
    <ItemCard title={title}>
      {item.closure && (
        <TagRow>
          <Tag
            label={t(`traffic.closures.${item.closure}`)}
            tone={item.closure === 'full' ? 'loss' : 'caution'}
          />
        </TagRow>
      )}
      {body !== '' && body !== title && <Typography>{body}</Typography>}
      <DetailLine
        parts={[item.validFrom && formatDatedTime(item.validFrom, now), localize(item.district)]}
      />
    </ItemCard>
  );
}
