import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueueLevel } from '@/core/contract/info';
import type { Crossing } from '@/core/info/border';
import { Inline } from '@/ui/components/Inline';
import { Tag } from '@/ui/components/Tag';
import { Typography } from '@/ui/components/Typography';
import { gap, type PaletteColor } from '@/ui/theme';

import { DetailLine, ItemCard, TagRow } from '../list/ItemCard';
import { OpenStateTag, TaxiTypeTags } from '../list/tags';
import { useInfoFormats } from '../useInfoFormats';

const QUEUE_COLORS: Partial<Record<QueueLevel, PaletteColor>> = {
  normal: 'gain',
  busy: 'caution',
  veryBusy: 'loss',
};

export function CrossingRow({ crossing, now }: { crossing: Crossing; now: number }): ReactElement {
  const { t } = useTranslation();
  const { localize } = useInfoFormats();
  const { queue, taxiTypes } = crossing;
  return (
    <ItemCard title={localize(crossing.title)}>
      <DetailLine parts={[localize(crossing.body)]} />
      {queue && (
        <Inline wrap style={{ columnGap: gap.xl }}>
          {(['arrival', 'departure'] as const).map((direction) => (
            <Typography key={direction} color="quiet">
              {t(`border.${direction}`)}{' '}
              <Typography variant="strong" color={QUEUE_COLORS[queue[direction]] ?? 'quiet'}>
                {t(`border.queues.${queue[direction]}`)}
              </Typography>
            </Typography>
          ))}
        </Inline>
      )}
      <TagRow>
        <OpenStateTag state={crossing.openState} now={now} />
        {taxiTypes && <TaxiTypeTags taxiTypes={taxiTypes} />}
        {taxiTypes?.length === 0 && <Tag label={t('border.noTaxis')} />}
      </TagRow>
    </ItemCard>
  );
}
