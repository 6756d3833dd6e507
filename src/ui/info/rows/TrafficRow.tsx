import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrafficItem } from '@/core/info/traffic';
import { ActionButton } from '@/ui/components/ActionButton';
import { Inline } from '@/ui/components/Inline';
import { Tag } from '@/ui/components/Tag';
import { Typography } from '@/ui/components/Typography';
import { gap } from '@/ui/theme';

import { DetailLine, ItemCard, TagRow } from '../list/ItemCard';
import { useInfoFormats } from '../useInfoFormats';

export function TrafficRow({ item, now }: { item: TrafficItem; now: number }): ReactElement {
  const { t } = useTranslation();
  const { localize, formatDatedTime } = useInfoFormats();
  const title = localize(item.title);
  const body = localize(item.body);
  // The first paragraph says what is closed. The rest is mostly bus diversions.
  const [firstParagraph, ...otherParagraphs] = body.split('\n');
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [item.id]);
  const canExpand = otherParagraphs.length > 0 && !isExpanded;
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
      {body !== '' && body !== title && (
        <Typography>{isExpanded ? body : firstParagraph}</Typography>
      )}
      <Inline spread wrap style={canExpand && { marginVertical: -gap.sm }}>
        <DetailLine
          parts={[item.validFrom && formatDatedTime(item.validFrom, now), localize(item.district)]}
        />
        {canExpand && (
          <ActionButton
            variant="link"
            label={t('traffic.readAll')}
            onPress={() => setIsExpanded(true)}
            style={{ marginLeft: 'auto' }}
          />
        )}
      </Inline>
    </ItemCard>
  );
}
