import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardKind } from '@/core/contract/info';
import type { Info } from '@/hooks/useInfo';
import { BlankSlate, LoadFailure, Spinner } from '@/ui/components/BlankSlate';
import { Page } from '@/ui/components/Page';
import { SectionHeading } from '@/ui/components/SectionHeading';
import { gap } from '@/ui/theme';

import { KIND_ICONS } from '../kindIcons';
import { useRefreshControls } from '../useRefreshControls';
import { ListPreamble, SourceCredits } from './listNotes';

type Row<Item> = { key: string; heading: string } | { key: string; item: Item };

export interface InfoListPageProps<Item> {
  info: Info<CardKind>;
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  /** A heading is drawn wherever this changes from one item to the next. */
  getHeading?(item: Item): string;
  /** Shown for a list that has loaded but has no `items`. */
  emptyMessage?: string;
  /** Scrolls with the list, above its items. */
  header?: ReactNode;
  /** Scrolls with the list, below its items. */
  trailer?: ReactNode;
  /** The item that is at the top when the list first shows. */
  initialItemId?: string;
  /** Pinned below the list. */
  footer?: ReactNode;
}

function insertHeadings<Item extends { id: string }>(
  items: readonly Item[],
  getHeading?: (item: Item) => string,
): Row<Item>[] {
  const rows: Row<Item>[] = [];
  let previousHeading: string | undefined;
  for (const item of items) {
    const heading = getHeading?.(item);
    if (heading && heading !== previousHeading) rows.push({ key: `heading:${item.id}`, heading });
    rows.push({ key: `item:${item.id}`, item });
    previousHeading = heading;
  }
  return rows;
}

function EmptyList({ info, message }: { info: Info<CardKind>; message?: string }): ReactElement {
  const { t } = useTranslation();
  const icon = KIND_ICONS[info.kind];
  switch (info.status) {
    case 'loading':
      return <Spinner />;
    case 'failed':
      return <LoadFailure message={t('info.loadFailed')} onRetry={() => void info.refresh()} />;
    case 'unpublished':
      return <BlankSlate icon={icon} message={t('info.unpublished')} />;
    case 'ready':
      return <BlankSlate icon={icon} message={message ?? t('info.nothingListed')} />;
  }
}

/** The page of one kind: its age, a virtualised list with every empty state, and its sources. */
export function InfoListPage<Item extends { id: string }>(
  props: InfoListPageProps<Item>,
): ReactElement {
  const { info, items, renderItem, getHeading, emptyMessage, header, trailer, footer } = props;
  const { t } = useTranslation();
  const { refreshControl, refreshButton } = useRefreshControls(info.refresh);
  const rows = useMemo(() => insertHeadings(items, getHeading), [items, getHeading]);
  const initialIndex = rows.findIndex(
    (row) => 'item' in row && row.item.id === props.initialItemId,
  );
  const isReady = info.status === 'ready';

  return (
    <Page
      title={t(`info.kinds.${info.kind}`)}
      scrolls={false}

      footer={isReady && footer}
    >
      <FlashList
        testID="info-list"
        data={rows}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        keyExtractor={(row) => row.key}
        getItemType={(row) => ('item' in row ? 'item' : 'heading')}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {'item' in row ? renderItem(row.item) : <SectionHeading>{row.heading}</SectionHeading>}
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ListPreamble info={info} refreshButton={refreshButton} />
            {isReady && header}
          </View>
        }
        ListEmptyComponent={<EmptyList info={info} message={emptyMessage} />}
        ListFooterComponent={
          <>
            {isReady && trailer}
            <SourceCredits credits={info.credits} />
          </>
        }
        // The default follows the top row to its new index when the list is sorted again.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: gap.lg, paddingBottom: gap.lg },
  header: { gap: gap.sm, paddingBottom: gap.sm },
  row: { paddingBottom: gap.sm },
});
