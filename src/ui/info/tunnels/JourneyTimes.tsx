import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InfoItemOf } from '@/core/contract/info';
import { isReportCurrent } from '@/core/info/freshness';
import {
  findFastestJourneys,
  getHarbourSide,
  listJourneyBoards,
  type Journey,
} from '@/core/info/journeys';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card } from '@/ui/components/Card';
import { Columns } from '@/ui/components/Columns';
import { FigureLine } from '@/ui/components/FigureLine';
import { MenuItem } from '@/ui/components/MenuItem';
import { SectionHeading } from '@/ui/components/SectionHeading';
import { Typography } from '@/ui/components/Typography';
import { useSaveErrorPrompt } from '@/ui/interaction/useAction';
import { corner, gap, usePalette } from '@/ui/theme';

import { ItemCard } from '../list/ItemCard';
import { useInfoFormats } from '../useInfoFormats';
import { OriginDialog } from './OriginDialog';
import { useHarbourBoard } from './useHarbourBoard';

interface JourneyTimesProps {
  items: readonly InfoItemOf<'tunnel'>[];
}

interface CrossingTimeProps {
  name: string;
  journey: Journey;
  isFastest: boolean;
}

function CrossingTime({ name, journey, isFastest }: CrossingTimeProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { status, minutes, flow } = journey;
  const color = isFastest ? 'onAccent' : 'ink';
  const condition = status === 'timed' ? flow : status;
  const isBlocked = condition === 'heavy' || condition === 'congested' || condition === 'closed';
  return (
    <View
      accessible
      testID="crossing-time"
      style={[styles.crossing, { backgroundColor: isFastest ? palette.accent : palette.key }]}
    >
      <Typography variant="captionStrong" color={color} align="center" style={styles.name}>
        {name}
      </Typography>
      <Typography variant="figure" color={color} align="center">
        {minutes ?? '–'}
        {minutes !== null && (
          <Typography variant="caption" color={color}>
            {` ${t('tunnelInfo.minuteUnit')}`}
          </Typography>
        )}
      </Typography>
      <Typography variant="caption" color={isBlocked && !isFastest ? 'loss' : color} align="center">
        {isFastest
          ? t('tunnelInfo.fastest')
          : condition
            ? t(`tunnelInfo.conditions.${condition}`)
            : ' '}
      </Typography>
    </View>
  );
}

/** The harbour crossings side by side, from one starting point. */
export function HarbourTimes({
  items,
  now,
}: JourneyTimesProps & { now: number }): ReactElement | null {
  const { t } = useTranslation();
  const showSaveError = useSaveErrorPrompt();
  const { localize, formatDatedTime } = useInfoFormats();
  const { board, boards, chooseOrigin, getCrossingName } = useHarbourBoard(items);
  const [isChoosing, setIsChoosing] = useState(false);
  if (!board) return null;

  const fastest = findFastestJourneys(board);
  const outdated = board.journeys.find(({ capturedAt }) => !isReportCurrent(capturedAt, now));
  return (
    <Card style={styles.card}>
      <MenuItem
        title={localize(board.origin)}
        detail={`${t(`tunnelInfo.directionFrom.${getHarbourSide(board)}`)} · ${t('tunnelInfo.changeOrigin')}`}
        onPress={() => setIsChoosing(true)}
      />
      <Columns>
        {board.journeys.map((journey) => (
          <CrossingTime
            key={journey.id}
            name={getCrossingName(journey)}
            journey={journey}
            isFastest={fastest.includes(journey)}
          />
        ))}
      </Columns>
      {outdated && (
        <Typography variant="captionStrong" color="caution">
          {t('tunnelInfo.measuredAt', { time: formatDatedTime(outdated.capturedAt, now) })}
        </Typography>
      )}
      {isChoosing && (
        <OriginDialog
          boards={boards}
          selectedCode={board.originCode}
          onDismiss={() => setIsChoosing(false)}
          onSelect={(originCode) => {
            setIsChoosing(false);
            chooseOrigin(originCode).catch(showSaveError);
          }}
        />
      )}
    </Card>
  );
}

export function OtherJourneyTimes({ items }: JourneyTimesProps): ReactElement | null {
  const { t } = useTranslation();
  const { localize } = useInfoFormats();
  const [isExpanded, setIsExpanded] = useState(false);
  const { otherBoards } = listJourneyBoards(items);
  if (otherBoards.length === 0) return null;
  if (!isExpanded) {
    return (
      <ActionButton
        variant="secondary"
        label={t('tunnelInfo.otherJourneys')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <SectionHeading>{t('tunnelInfo.otherJourneys')}</SectionHeading>
      {otherBoards.map(({ originCode, origin, journeys }) => (
        <ItemCard key={originCode} title={localize(origin)}>
          {journeys.map(({ id, title, status, minutes }) => (
            <FigureLine
              key={id}
              label={localize(title)}
              figure={
                status === 'timed'
                  ? `${minutes} ${t('tunnelInfo.minuteUnit')}`
                  : t(`tunnelInfo.conditions.${status}`)
              }
            />
          ))}
        </ItemCard>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: gap.xs, gap: gap.xs },
  crossing: {
    flexGrow: 1,
    borderRadius: corner.control,
    paddingVertical: gap.sm,
    paddingHorizontal: 2,
  },
  name: { flexGrow: 1 },
});
