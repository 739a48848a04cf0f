import type { ReactNode } from 'react';

import { ChipGroup } from '@/components/ui/Chip';
import type { Option } from '@/components/ui/choice';
import { Column } from '@/components/ui/Flex';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { hasEqualLaps, RACE_MODES } from '@/domain/course/course';
import { changeDraftMode, type CourseDraft } from '@/domain/course/courseDraft';
import { describeSplitPlan, MODE_NAMES } from '@/domain/course/describeCourse';
import type { PartialLapPosition } from '@/domain/course/distances';
import { EVENT_PRESETS } from '@/domain/course/presets';
import type { CourseResolution } from '@/domain/course/resolveCourse';

import { CheckpointFields } from './CheckpointFields';
import { LapFields } from './LapFields';

const MODE_OPTIONS = RACE_MODES.map((mode) => ({ value: mode, label: MODE_NAMES[mode] }));
const PARTIAL_LAP_OPTIONS: Option<PartialLapPosition>[] = [
  { value: 'first', label: 'Odd lap first' },
  { value: 'last', label: 'Odd lap last' },
];

interface CourseFieldsProps extends CourseResolution {
  draft: CourseDraft;
  onChange(draft: CourseDraft): void;
}

export function CourseFields({ draft, course, errors, onChange }: CourseFieldsProps): ReactNode {
  const { mode, presetDistanceM } = draft;
  const presetOptions: Option<number | null>[] = [
    ...EVENT_PRESETS[mode].map(({ name, distanceM }) => ({ value: distanceM, label: name })),
    { value: null, label: 'Custom' },
  ];
  // A preset decides the lap count, and Custom starts from it.
  const totalLapsText =
    presetDistanceM !== null && course ? String(course.totalLaps) : draft.totalLapsText;
  const distancesM = course?.cumulativeDistancesM;
  const hasPartialLap = mode !== 'xc' && distancesM && !hasEqualLaps(distancesM);

  function applyChanges(changes: Partial<CourseDraft>): void {
    onChange({ ...draft, totalLapsText, ...changes });
  }

  return (
    <Column gap="sm">
      <Segments
        label="Mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={(newMode) => onChange(changeDraftMode(draft, newMode))}
      />
      <ChipGroup
        key={mode}
        label="Event"
        options={presetOptions}
        value={presetDistanceM}
        onChange={(distanceM) => applyChanges({ presetDistanceM: distanceM })}
      />
      <LapFields draft={{ ...draft, totalLapsText }} errors={errors} onChange={applyChanges} />
      {mode === 'xc' && (
        <CheckpointFields draft={draft} error={errors.checkpoints} onChange={applyChanges} />
      )}
      {hasPartialLap && (
        <ChipGroup
          label="Odd lap"
          options={PARTIAL_LAP_OPTIONS}
          value={draft.partialLap}
          onChange={(partialLap) => applyChanges({ partialLap })}
        />
      )}
      {course && (
        <Text variant="caption" color="textSecondary">
          {describeSplitPlan(course)}
        </Text>
      )}
    </Column>
  );
}
