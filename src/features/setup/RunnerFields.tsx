import { useState, type ReactNode, type Ref } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { IconButton, TextButton } from '@/components/ui/Button';
import { Column, flexStyles, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { RUNNER_LIMIT_MESSAGE } from '@/domain/race/runnerEntries';
import { MAX_RUNNERS, type RunnerEntry } from '@/domain/race/types';

import { RosterSheet } from './RosterSheet';
import { RunnerList } from './RunnerList';
import type { SetupFormState } from './useSetupForm';

interface RunnerFieldsProps {
  form: SetupFormState;
  nameInputRef: Ref<TextInput>;
}

export function RunnerFields({ form, nameInputRef }: RunnerFieldsProps): ReactNode {
  const { runners, typedName } = form.values;
  const [isRosterOpen, setIsRosterOpen] = useState(false);
  const [isReordering, setIsReordering] = useState(false);
  const isFull = runners.length >= MAX_RUNNERS;
  const canReorder = runners.length > 1;

  function changeRunners(newRunners: RunnerEntry[]): void {
    form.changeValues({ runners: newRunners });
  }

  // The field is above the list, so that it stays in view over the keyboard as the list grows.
  return (
    <Column>
      <Row gap="lg">
        <Text role="heading" variant="label" color="textMuted" style={flexStyles.fill}>
          Runners · {runners.length} of {MAX_RUNNERS}
        </Text>
        {canReorder && (
          <TextButton
            label={isReordering ? 'Done' : 'Reorder'}
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
        <TextButton label="Add runners" disabled={isFull} onPress={() => setIsRosterOpen(true)} />
      </Row>
      <Column gap="sm">
        <TextField
          ref={nameInputRef}
          isLabelHidden
          label="Runner name"
          placeholder="Runner name"
          autoCapitalize="words"
          returnKeyType="next"
          blurOnSubmit={false}
          editable={!isFull || typedName !== ''}
          value={typedName}
          error={form.runnerError}
          trailing={
            <IconButton
              icon="add-circle"
              label="Add runner"
              color="accentText"
              disabled={isFull}
              onPress={form.addTypedRunner}
            />
          }
          onChangeText={(text) => form.changeValues({ typedName: text })}
          onSubmitEditing={typedName.trim() === '' ? Keyboard.dismiss : form.addTypedRunner}
        />
        {isFull && form.runnerError === null && (
          <Text variant="caption" color="textSecondary">
            {RUNNER_LIMIT_MESSAGE}
          </Text>
        )}
        {runners.length > 0 && (
          <RunnerList
            runners={runners}
            course={form.course}
            isReordering={isReordering && canReorder}
            onChange={changeRunners}
          />
        )}
      </Column>
      {isRosterOpen && (
        <RosterSheet
          runners={runners}
          onChange={changeRunners}
          onClose={() => setIsRosterOpen(false)}
        />
      )}
    </Column>
  );
}
