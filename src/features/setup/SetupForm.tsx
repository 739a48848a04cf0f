import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { flexStyles, Row } from '@/components/ui/Flex';
import { ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { hideToast, showToast } from '@/components/ui/Toast';
import { getDefaultEventName } from '@/domain/course/describeCourse';
import type { RaceSetup, Template } from '@/domain/race/types';
import type { Athlete } from '@/domain/roster/athlete';
import { useRuntime } from '@/hooks/useRuntime';

import { CourseFields } from './CourseFields';
import { DiscardGuard } from './DiscardGuard';
import { RunnerFields } from './RunnerFields';
import { SaveTemplateSheet } from './SaveTemplateSheet';
import { useSetupForm } from './useSetupForm';

interface SetupFormProps {
  initialSetup: RaceSetup | null;
  initialTemplate: Template | null;
  /** True when `initialSetup` is stored nowhere, so that Back would lose it. */
  isInitiallyUnsaved: boolean;
  athletes: Athlete[];
}

export function SetupForm({
  initialSetup,
  initialTemplate,
  isInitiallyUnsaved,
  athletes,
}: SetupFormProps): ReactNode {
  const { raceStore } = useRuntime();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const eventNameInputRef = useRef<TextInput>(null);
  const runnerNameInputRef = useRef<TextInput>(null);
  const [isEdited, setIsEdited] = useState(isInitiallyUnsaved);
  const [template, setTemplate] = useState(initialTemplate);
  const [setupToSave, setSetupToSave] = useState<RaceSetup | null>(null);
  const form = useSetupForm(initialSetup, athletes, () => setIsEdited(true));
  const { values, course, changeValues } = form;
  const hasContent =
    values.runners.length > 0 || values.typedName !== '' || values.eventName !== '';

  function revealInvalidField(): void {
    if (course === null) scrollRef.current?.scrollTo({ y: 0 });
    else if (form.eventNameError !== null) eventNameInputRef.current?.focus();
    else runnerNameInputRef.current?.focus();
  }

  function submitSetup(minRunnerCount: 0 | 1): RaceSetup | null {
    const setup = form.submitSetup(minRunnerCount);
    if (setup === null) revealInvalidField();
    return setup;
  }

  function openRace(): void {
    const setup = submitSetup(1);
    if (setup === null) return;
    if (raceStore.getState().race?.state === 'running') {
      const returnAction = { label: 'Go to race', onPress: () => router.replace('/live') };
      showToast({
        tone: 'warning',
        message: 'Another race is still running.',
        actions: [returnAction],
      });
      return;
    }

    const eventName = setup.eventName || getDefaultEventName(setup);
    const isOpened = raceStore.getState().openRace({ ...setup, eventName });
    if (!isOpened) return;

    Keyboard.dismiss();
    // The action of an earlier toast must not reach the new race.
    hideToast();
    router.replace({ pathname: '/live', params: { templateId: template?.id } });
  }

  function applySavedTemplate(savedTemplate: Template): void {
    setTemplate(savedTemplate);
    setIsEdited(false);
  }

  return (
    <>
      <ScreenScroll ref={scrollRef} bottomEdge="footer">
        <CourseFields
          draft={values.draft}
          course={course}
          errors={form.errors}
          onChange={form.changeDraft}
        />
        <TextField
          ref={eventNameInputRef}
          label="Event name"
          autoCapitalize="words"
          placeholder={course ? getDefaultEventName(course) : undefined}
          value={values.eventName}
          error={form.eventNameError}
          onChangeText={(eventName) => changeValues({ eventName })}
        />
        <RunnerFields form={form} nameInputRef={runnerNameInputRef} />
        <RowGroup>
          <SwitchRow
            label="Voice calling"
            icon="volume-high"
            value={values.voiceOn}
            onChange={(voiceOn) => changeValues({ voiceOn })}
          />
          <SwitchRow
            label="Coach mode"
            icon="grid"
            value={values.coachMode}
            onChange={(coachMode) => changeValues({ coachMode })}
          />
        </RowGroup>
      </ScreenScroll>
      <ScreenFooter>
        <Row gap="sm">
          <Button
            label="Save as template"
            variant="secondary"
            style={flexStyles.shrink}
            onPress={() => setSetupToSave(submitSetup(0))}
          />
          <Button label="Start" style={flexStyles.grow} onPress={openRace} />
        </Row>
      </ScreenFooter>
      {setupToSave && (
        <SaveTemplateSheet
          setup={setupToSave}
          template={template}
          onSaved={applySavedTemplate}
          onClose={() => setSetupToSave(null)}
        />
      )}
      <DiscardGuard hasUnsavedInput={isEdited && hasContent} />
    </>
  );
}
