import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LaneBadge } from '@/components/LaneBadge';
import { IconButton, TextButton } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import type { Course } from '@/domain/course/course';
import type { RunnerEntry } from '@/domain/race/types';
import { formatShortTime } from '@/domain/time/formatTime';
import { SPACING } from '@/themes/metrics';

import { GoalSheet } from './GoalSheet';

interface RunnerListProps {
  runners: RunnerEntry[];
  course: Course | null;
  isReordering: boolean;
  onChange(runners: RunnerEntry[]): void;
}

export function RunnerList({
  runners,
  course,
  isReordering,
  onChange,
}: RunnerListProps): ReactNode {
  const [goalRunner, setGoalRunner] = useState<RunnerEntry | null>(null);

  function moveRunner(runner: RunnerEntry, targetIndex: number): void {
    const others = runners.filter((other) => other !== runner);
    onChange([...others.slice(0, targetIndex), runner, ...others.slice(targetIndex)]);
  }

  function changeGoal(goalMs: number | null): void {
    onChange(runners.map((runner) => (runner === goalRunner ? { ...runner, goalMs } : runner)));
    setGoalRunner(null);
  }

  function renderControls(runner: RunnerEntry, index: number): ReactNode {
    const { displayName, goalMs } = runner;
    const goalText = goalMs === null ? 'Set goal' : `Goal ${formatShortTime(goalMs)}`;
    return isReordering ? (
      <>
        <IconButton
          icon="arrow-up"
          label={`Move ${displayName} up`}
          disabled={index === 0}
          onPress={() => moveRunner(runner, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${displayName} down`}
          disabled={index === runners.length - 1}
          onPress={() => moveRunner(runner, index + 1)}
        />
      </>
    ) : (
      <>
        <TextButton
          label={`${goalText} for ${displayName}`}
          text={goalText}
          color={goalMs === null ? 'accentText' : 'textSecondary'}
          onPress={() => setGoalRunner(runner)}
        />
        <IconButton
          icon="close"
          label={`Remove ${displayName}`}
          color="textMuted"
          onPress={() => onChange(runners.filter((other) => other !== runner))}
        />
      </>
    );
  }

  return (
    <>
      <RowGroup>
        {runners.map((runner, index) => (
          <ListRow
            key={`${runner.athleteId}:${runner.displayName}`}
            title={runner.displayName}
            leading={<LaneBadge lane={index + 1} />}
            trailing={<Row style={styles.controls}>{renderControls(runner, index)}</Row>}
          />
        ))}
      </RowGroup>
      {goalRunner && (
        <GoalSheet
          runner={goalRunner}
          course={course}
          onChange={changeGoal}
          onClose={() => setGoalRunner(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { marginRight: -SPACING.md, marginVertical: -SPACING.sm },
});
