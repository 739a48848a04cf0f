import { useState, type ReactNode } from 'react';

import { MAX_NAME_LENGTH } from '@/domain/names';
import { validateAthleteName, type Athlete, type AthleteDetails } from '@/domain/roster/athlete';
import { normalizeText } from '@/domain/text';
import { useAthletes } from '@/hooks/queries';
import { useSubmission } from '@/hooks/useSubmission';

import { Button } from './ui/Button';
import { flexStyles, Row } from './ui/Flex';
import { Sheet } from './ui/Sheet';
import { TextField } from './ui/TextField';

interface AthleteFormSheetProps {
  /** Omitted for a new athlete. */
  athlete?: Athlete;
  onSubmit(details: AthleteDetails): Promise<void>;
  onClose(): void;
}

export function AthleteFormSheet({ athlete, onSubmit, onClose }: AthleteFormSheetProps): ReactNode {
  const athletes = useAthletes().data ?? [];
  const initial = {
    name: athlete?.name ?? '',
    team: athlete?.team ?? '',
    bibNumber: athlete?.bibNumber ?? '',
  };
  const [name, setName] = useState(initial.name);
  const [team, setTeam] = useState(initial.team);
  const [bibNumber, setBibNumber] = useState(initial.bibNumber);
  const [nameError, setNameError] = useState<string | null>(null);
  const { isBusy, errorMessage, submitAction } = useSubmission(onClose);

  function changeName(text: string): void {
    setName(text);
    setNameError(null);
  }

  function saveAthlete(): void {
    const otherAthletes = athletes.filter(({ id }) => id !== athlete?.id);
    const error = name === athlete?.name ? null : validateAthleteName(name, otherAthletes);
    setNameError(error);
    if (error !== null) return;
    submitAction(() =>
      onSubmit({
        name: normalizeText(name),
        team: normalizeText(team) || null,
        bibNumber: normalizeText(bibNumber) || null,
      }),
    );
  }

  const optionalFieldProps = {
    placeholder: 'Optional',
    maxLength: MAX_NAME_LENGTH,
    style: flexStyles.fill,
    onSubmitEditing: saveAthlete,
  };
  return (
    <Sheet
      title={athlete ? 'Edit athlete' : 'New athlete'}
      hasUnsavedInput={
        name !== initial.name || team !== initial.team || bibNumber !== initial.bibNumber
      }
      errorMessage={errorMessage}
      footer={<Button label="Save" isBusy={isBusy} onPress={saveAthlete} />}
      onClose={onClose}
    >
      <TextField
        label="Name"
        autoFocus={!athlete}
        autoCapitalize="words"
        value={name}
        error={nameError}
        onChangeText={changeName}
        onSubmitEditing={saveAthlete}
      />
      <Row gap="md">
        <TextField
          label="Team"
          autoCapitalize="words"
          value={team}
          onChangeText={setTeam}
          {...optionalFieldProps}
        />
        <TextField
          label="Bib number"
          keyboardType="numbers-and-punctuation"
          value={bibNumber}
          onChangeText={setBibNumber}
          {...optionalFieldProps}
        />
      </Row>
    </Sheet>
  );
}
