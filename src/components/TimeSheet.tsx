import { useState, type ReactNode } from 'react';

import { InputError } from '@/domain/InputError';
import { formatTime } from '@/domain/time/formatTime';
import { parseTime } from '@/domain/time/parseTime';
import { useSubmission } from '@/hooks/useSubmission';

import { TimeField } from './TimeField';
import { Button } from './ui/Button';
import { Sheet } from './ui/Sheet';
import { Text } from './ui/Text';

const FORMAT_HINT = 'Enter a time like 4:55.31, 4:55 or 295.3.';

interface TimeSheetProps {
  title: string;
  subtitle: string;
  fieldLabel: string;
  submitLabel: string;
  initialMs: number | null;
  /** Further controls, under the field. */
  children?: ReactNode;
  /** Returns what submitting `timeMs` would do. */
  describeEffect(timeMs: number): string;
  /** An InputError that it throws appears beside the field. */
  onSubmit(timeMs: number): Promise<void> | void;
  onClose(): void;
}

export function TimeSheet({
  title,
  subtitle,
  fieldLabel,
  submitLabel,
  initialMs,
  children,
  describeEffect,
  onSubmit,
  onClose,
}: TimeSheetProps): ReactNode {
  const initialText = initialMs === null ? '' : formatTime(initialMs);
  const [text, setText] = useState(initialText);
  const { isBusy, errorMessage, submitAction, clearError } = useSubmission();
  const timeMs = parseTime(text);

  function changeText(newText: string): void {
    setText(newText);
    clearError();
  }

  function submitTime(): void {
    submitAction(() => {
      if (timeMs === null) throw new InputError(FORMAT_HINT);
      return onSubmit(timeMs);
    });
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      hasUnsavedInput={text !== initialText}
      footer={<Button label={submitLabel} isBusy={isBusy} onPress={submitTime} />}
      onClose={onClose}
    >
      <TimeField
        label={fieldLabel}
        autoFocus={initialMs === null}
        value={text}
        error={errorMessage}
        onChangeText={changeText}
        onSubmitEditing={submitTime}
      />
      {errorMessage === null && (
        <Text variant="caption" color="textSecondary">
          {timeMs === null ? FORMAT_HINT : describeEffect(timeMs)}
        </Text>
      )}
      {children}
    </Sheet>
  );
}
