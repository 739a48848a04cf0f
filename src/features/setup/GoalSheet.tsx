import type { ReactNode } from 'react';

import { TimeSheet } from '@/components/TimeSheet';
import { Menu } from '@/components/ui/Menu';
import { getBestTimeMs } from '@/database/recordRepository';
import { getTotalDistanceM, type Course } from '@/domain/course/course';
import { formatDistance } from '@/domain/course/describeCourse';
import type { RunnerEntry } from '@/domain/race/types';
import { formatTime } from '@/domain/time/formatTime';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

interface GoalSheetProps {
  runner: RunnerEntry;
  course: Course | null;
  onChange(goalMs: number | null): void;
  onClose(): void;
}

export function GoalSheet({ runner, course, onChange, onClose }: GoalSheetProps): ReactNode {
  const { athleteId, displayName, goalMs } = runner;
  const distanceM = course && getTotalDistanceM(course);
  const event = course && distanceM !== null ? { mode: course.mode, distanceM } : null;
  const { data: recordMs = null } = useDatabaseQuery(
    ['bestTime', athleteId, event],
    async (connection) =>
      athleteId !== null && event !== null ? getBestTimeMs(connection, athleteId, event) : null,
  );

  function describeGoalPace(timeMs: number): string {
    if (!course?.lapLengthM || distanceM === null) return `The goal is ${formatTime(timeMs)}.`;
    const lapTime = formatTime((timeMs * course.lapLengthM) / distanceM);
    return `${formatTime(timeMs)} is ${lapTime} for each ${formatDistance(course.mode, course.lapLengthM)}.`;
  }

  return (
    <TimeSheet
      title={`Goal for ${displayName}`}
      subtitle="Each split shows how far ahead of it or behind they are."
      fieldLabel="Goal time"
      submitLabel="Set goal"
      initialMs={goalMs}
      describeEffect={describeGoalPace}
      onSubmit={onChange}
      onClose={onClose}
    >
      <Menu
        actions={[
          recordMs !== null && {
            label: `Use personal record, ${formatTime(recordMs)}`,
            icon: 'trophy',
            onPress: () => onChange(recordMs),
          },
          goalMs !== null && {
            label: 'Remove goal',
            icon: 'close-circle',
            onPress: () => onChange(null),
          },
        ]}
      />
    </TimeSheet>
  );
}
