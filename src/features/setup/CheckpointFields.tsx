import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { KILOMETER_M, MILE_M } from '@/domain/course/course';
import { createDefaultDraft, type CourseDraft } from '@/domain/course/courseDraft';
import { formatDistance } from '@/domain/course/describeCourse';
import { resolveCourse } from '@/domain/course/resolveCourse';
import { SPACING } from '@/themes/metrics';

const OPEN_COUNT = 'open';
/** Each other value is the text that the choice puts in Lap length. */
const SPACING_OPTIONS = [
  { value: String(MILE_M), label: 'Each mile' },
  { value: String(KILOMETER_M), label: 'Each km' },
  { value: '', label: 'Typed' },
  { value: OPEN_COUNT, label: 'Open' },
];

interface CheckpointFieldsProps {
  draft: CourseDraft;
  error?: string;
  onChange(changes: Partial<CourseDraft>): void;
}

function CheckpointToggles({ draft, onChange }: CheckpointFieldsProps): ReactNode {
  const { disabledCheckpointsM } = draft;
  const fullCourse = resolveCourse({ ...draft, disabledCheckpointsM: [] }).course;
  const checkpointsM = fullCourse?.cumulativeDistancesM?.slice(0, -1) ?? [];

  return (
    <Row style={styles.toggles}>
      {checkpointsM.map((checkpointM) => {
        const isEnabled = !disabledCheckpointsM.includes(checkpointM);
        const othersM = disabledCheckpointsM.filter((otherM) => otherM !== checkpointM);
        return (
          <Chip
            key={checkpointM}
            role="checkbox"
            label={formatDistance('xc', checkpointM)}
            isSelected={isEnabled}
            leading={
              <Icon
                name={isEnabled ? 'checkmark-circle' : 'ellipse-outline'}
                size={16}
                color={isEnabled ? 'accentText' : 'textMuted'}
              />
            }
            onPress={() =>
              onChange({ disabledCheckpointsM: isEnabled ? [...othersM, checkpointM] : othersM })
            }
          />
        );
      })}
    </Row>
  );
}

export function CheckpointFields({ draft, error, onChange }: CheckpointFieldsProps): ReactNode {
  const { presetDistanceM, lapLengthText, totalLapsText } = draft;
  const hasPreset = presetDistanceM !== null;
  const customValue = totalLapsText === '' ? OPEN_COUNT : null;

  function selectSpacing(value: string | null): void {
    if (value === OPEN_COUNT) {
      onChange({ presetDistanceM: null, lapLengthText: '', totalLapsText: '' });
    } else {
      onChange({
        presetDistanceM: presetDistanceM ?? createDefaultDraft('xc').presetDistanceM,
        lapLengthText: value ?? '',
      });
    }
  }

  return (
    <Section title="Checkpoints">
      <ChipGroup
        label="Checkpoints"
        options={SPACING_OPTIONS}
        value={hasPreset ? lapLengthText : customValue}
        onChange={selectSpacing}
      />
      {hasPreset && lapLengthText !== '' && <CheckpointToggles draft={draft} onChange={onChange} />}
      {hasPreset && lapLengthText === '' && (
        <TextField
          label="Meters from the start"
          keyboardType="numbers-and-punctuation"
          placeholder="1200, 2500"
          value={draft.typedCheckpointsText}
          error={error}
          onChangeText={(typedCheckpointsText) => onChange({ typedCheckpointsText })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ toggles: { flexWrap: 'wrap', columnGap: SPACING.sm } });
