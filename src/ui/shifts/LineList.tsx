import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExpenseLine, IncomeLine } from '@/core/contract/shift';
import { formatAmount, formatHkd } from '@/core/money';
import { excludeDeleted } from '@/core/shifts/totals';
import { formatClockTime } from '@/core/time';
import { ActionButton } from '@/ui/components/ActionButton';
import { CardList } from '@/ui/components/Card';
import { MenuItem } from '@/ui/components/MenuItem';
import { SectionHeading } from '@/ui/components/SectionHeading';
import { Typography } from '@/ui/components/Typography';

import { LINE_ICONS } from './lineIcons';

/** A whole night's fares would put the times and the note several screens down. */
const COLLAPSED_LINE_COUNT = 5;

function LineItem({
  line,
  onPress,
}: {
  line: IncomeLine | ExpenseLine;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  if (line.deletedAt !== null) {
    return (
      <MenuItem
        icon={Undo2}
        title={t('shifts.lineRemoved', { amount: formatHkd(line.amountHkd) })}
        detail={formatClockTime(line.at)}
        trailing={
          <Typography variant="strong" color="link">
            {t('home.undo')}
          </Typography>
        }
        onPress={onPress}
      />
    );
  }
  const isIncome = 'method' in line;
  return (
    <MenuItem
      icon={LINE_ICONS[isIncome ? line.method : line.kind]}
      title={isIncome ? t(`shifts.methods.${line.method}`) : t(`shifts.kinds.${line.kind}`)}
      detail={formatClockTime(line.at)}
      trailing={<Typography variant="figure">{formatAmount(line.amountHkd)}</Typography>}
      onPress={onPress}
      testID={isIncome ? 'income-line' : 'expense-line'}
    />
  );
}

interface LineListProps<Line> {
  title: string;
  emptyMessage: string;
  lines: Line[];
  /** Lines deleted on this visit, which keep their row to offer Undo. */
  removedIds: string[];
  onEdit(line: Line): void;
  onRestore(line: Line): void;
}

/** The latest lines of one shift, newest first. Expanded, it lists all, removed lines too. */
export function LineList<Line extends IncomeLine | ExpenseLine>(
  props: LineListProps<Line>,
): ReactElement {
  const { title, emptyMessage, lines, removedIds, onEdit, onRestore } = props;
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const listedLines = lines.filter(
    (line) => line.deletedAt === null || removedIds.includes(line.id),
  );
  const shownLines = (isExpanded ? [...lines] : listedLines.slice(-COLLAPSED_LINE_COUNT)).reverse();
  const expandLabel =
    listedLines.length > COLLAPSED_LINE_COUNT
      ? t('shifts.showAll', { count: excludeDeleted(lines).length })
      : t('shifts.showRemoved', { count: lines.length - listedLines.length });
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      {shownLines.length === 0 ? (
        <Typography color="quiet">{emptyMessage}</Typography>
      ) : (
        <CardList>
          {shownLines.map((line) => (
            <LineItem
              key={line.id}
              line={line}
              onPress={() => (line.deletedAt === null ? onEdit(line) : onRestore(line))}
            />
          ))}
        </CardList>
      )}
      {shownLines.length < lines.length && (
        <ActionButton variant="link" label={expandLabel} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}
