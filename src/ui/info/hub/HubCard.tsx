import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardKind } from '@/core/contract/info';
import type { Info } from '@/hooks/useInfo';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { corner, gap, usePalette } from '@/ui/theme';

import { KIND_ICONS } from '../kindIcons';
import { UpdatedLine } from '../UpdatedLine';

const MAX_HEADLINE_LINE_COUNT = 5;

interface HubCardProps {
  info: Info<CardKind>;
  /** Replaces the name of the kind. */
  title?: string;
  /** Shown opposite the title. */
  aside?: ReactNode;
  headline?: string;
  isCaution?: boolean;
}

/** `aside`, `headline` and `children` show only while there is a copy of the list. */
export function HubCard(props: PropsWithChildren<HubCardProps>): ReactElement {
  const { info, title, aside, headline, isCaution, children } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const color = isCaution ? 'caution' : 'ink';
  return (
    <Tappable
      testID={`card-${info.kind}`}
      onPress={() => router.navigate(`/info/${info.kind}`)}
      style={[styles.card, { backgroundColor: isCaution ? palette.cautionGround : palette.card }]}
    >
      <Inline spread wrap>
        <Inline style={styles.title}>
          <Glyph icon={KIND_ICONS[info.kind]} color={color} />
          <Typography variant="strong" color={color}>
            {title ?? t(`info.kinds.${info.kind}`)}
          </Typography>
        </Inline>
        {info.status === 'ready' && aside}
      </Inline>
      <View style={styles.body}>
        {info.status === 'ready' ? (
          <>
            {headline ? (
              <Typography color={color} numberOfLines={MAX_HEADLINE_LINE_COUNT}>
                {headline}
              </Typography>
            ) : null}
            {children}
          </>
        ) : (
          <Typography color="quiet">{t(`info.cardStatus.${info.status}`)}</Typography>
        )}
      </View>
      <UpdatedLine info={info} isOnCautionGround={isCaution} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    borderRadius: corner.card,
    paddingHorizontal: gap.md + 2,
    paddingVertical: gap.md,
    gap: 2,
  },
  title: { flexShrink: 1 },
  body: { flexGrow: 1 },
});
