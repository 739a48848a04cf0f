import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { flexStyles, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { clampValue } from '@/domain/collections';
import { MAX_LAPS } from '@/domain/course/course';
import type { CourseDraft } from '@/domain/course/courseDraft';
import type { CourseErrors } from '@/domain/course/resolveCourse';
import { SPACING } from '@/themes/metrics';

interface LapFieldsProps {
  draft: CourseDraft;
  errors: CourseErrors;
  onChange(changes: Partial<CourseDraft>): void;
}

export function LapFields({ draft, errors, onChange }: LapFieldsProps): ReactNode {
  const isCrossCountry = draft.mode === 'xc';

  function changeTotalLaps(totalLapsText: string): void {
    if (totalLapsText !== draft.totalLapsText) onChange({ totalLapsText, presetDistanceM: null });
  }

  function stepTotalLaps(step: number): void {
    const totalLaps = Math.round(Number(draft.totalLapsText)) || 0;
    changeTotalLaps(String(clampValue(totalLaps + step, 1, MAX_LAPS)));
  }

  return (
    <Row gap="md" align="flex-start">
      <TextField
        label="Lap length"
        inputMode="decimal"
        selectTextOnFocus
        placeholder={isCrossCountry ? 'Optional' : undefined}
        value={draft.lapLengthText}
        error={errors.lapLength}
        style={flexStyles.fill}
        trailing={
          <Text variant="strong" color="textMuted" style={styles.unit}>
            m
          </Text>
        }
        onChangeText={(lapLengthText) => onChange({ lapLengthText })}
      />
      <TextField
        label="Total laps"
        inputMode="numeric"
        selectTextOnFocus
        textStyle={styles.lapCount}
        placeholder={isCrossCountry ? 'Open' : undefined}
        value={draft.totalLapsText}
        error={errors.totalLaps}
        style={flexStyles.fill}
        leading={
          <IconButton
            icon="remove"
            label="Fewer laps"
            color="accentText"
            onPress={() => stepTotalLaps(-1)}
          />
        }
        trailing={
          <IconButton
            icon="add"
            label="More laps"
            color="accentText"
            onPress={() => stepTotalLaps(1)}
          />
        }
        onChangeText={changeTotalLaps}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  lapCount: { textAlign: 'center' },
  unit: { paddingRight: SPACING.lg },
});
