import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { getGoalProgress, type MonthlyGoal } from '@/core/books/goal';
import type { Shift } from '@/core/contract/shift';
import { formatHkd, toTenths } from '@/core/money';
import { useDriver } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card } from '@/ui/components/Card';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { gap } from '@/ui/theme';

import { GoalDialog } from './GoalDialog';
import { ProportionBar } from './ProportionBar';

interface GoalCardProps {
  monthShifts: readonly Shift[];
  workingDayTime: number;
}

function GoalSummary({
  goal,
  monthShifts,
  workingDayTime,
}: GoalCardProps & { goal: MonthlyGoal }): ReactElement {
  const { t } = useTranslation();
  const progress = getGoalProgress(goal, monthShifts, workingDayTime);
  const isReached = progress.shortfallHkd === 0;
  // Rounded down, so that 100% is shown only for a goal that is reached.
  const percent = Math.max(
    0,
    Math.floor((100 * toTenths(progress.netHkd)) / toTenths(goal.netHkd)),
  );

  function describeProgress(): string {
    if (isReached) return t('goal.reached', { net: formatHkd(progress.netHkd) });
    const shortfall = formatHkd(progress.shortfallHkd);
    if (progress.requiredNetPerShiftHkd === null) return t('goal.noShiftsLeft', { shortfall });
    return t('goal.required', {
      shortfall,
      amount: formatHkd(progress.requiredNetPerShiftHkd),
      count: progress.remainingShiftCount,
    });
  }

  return (
    <Card style={styles.card}>
      <Inline>
        <Inline spread wrap style={styles.heading}>
          <Typography variant="strong">
            {t('goal.heading', { amount: formatHkd(goal.netHkd) })}
          </Typography>
          <Typography variant="figureSmall">{`${percent}%`}</Typography>
        </Inline>
        <Glyph icon={Pencil} color="link" size={18} />
      </Inline>
      <ProportionBar fraction={percent / 100} color={isReached ? 'gain' : 'accent'} />
      <Typography color={isReached ? 'gain' : 'quiet'}>{describeProgress()}</Typography>
    </Card>
  );
}

/** The progress towards the monthly goal, or an offer to set one. A tap edits the goal. */
export function GoalCard(props: GoalCardProps): ReactElement {
  const { t } = useTranslation();
  const goal = useStore(useDriver().books.goal);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      {goal ? (
        <Tappable
          testID="goal-card"
          accessibilityHint={t('common.edit')}
          onPress={() => setIsEditing(true)}
        >
          <GoalSummary goal={goal} {...props} />
        </Tappable>
      ) : (
        <ActionButton
          variant="secondary"
          icon={Target}
          label={t('goal.set')}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && <GoalDialog goal={goal} onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: gap.md },
  heading: { flex: 1 },
});
