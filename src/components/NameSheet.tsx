import { useState, type ReactNode } from 'react';

import { InputError } from '@/domain/InputError';
import { validateName } from '@/domain/names';
import { normalizeText } from '@/domain/text';
import { useSubmission } from '@/hooks/useSubmission';

import { Button } from './ui/Button';
import { Sheet } from './ui/Sheet';
import { TextField } from './ui/TextField';

export interface NameAction {
  label: string;
  onSubmit(name: string): Promise<void>;
}

interface NameSheetProps {
  title: string;
  fieldLabel: string;
  initialName: string;
  action: NameAction;
  secondaryAction?: NameAction;
  onClose(): void;
}

/** Asks for one valid name. It closes on success, and keeps the text on failure. */
export function NameSheet({
  title,
  fieldLabel,
  initialName,
  action,
  secondaryAction,
  onClose,
}: NameSheetProps): ReactNode {
  const [name, setName] = useState(initialName);
  const { isBusy, errorMessage, submitAction, clearError } = useSubmission(onClose);

  function changeName(text: string): void {
    setName(text);
    clearError();
  }

  function submitName({ onSubmit }: NameAction): void {
    submitAction(async () => {
      const nameError = validateName(name);
      if (nameError !== null) throw new InputError(nameError);
      await onSubmit(normalizeText(name));
    });
  }

  const footer = (
    <>
      <Button label={action.label} isBusy={isBusy} onPress={() => submitName(action)} />
      {secondaryAction && (
        <Button
          label={secondaryAction.label}
          variant="secondary"
          onPress={() => submitName(secondaryAction)}
        />
      )}
    </>
  );
  return (
    <Sheet title={title} footer={footer} hasUnsavedInput={name !== initialName} onClose={onClose}>
      <TextField
        autoFocus
        label={fieldLabel}
        autoCapitalize="words"
        value={name}
        error={errorMessage}
        onChangeText={changeName}
        onSubmitEditing={() => submitName(action)}
      />
    </Sheet>
  );
}
