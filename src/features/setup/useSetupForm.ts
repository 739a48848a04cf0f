import { useState } from 'react';

import { getTotalDistanceM } from '@/domain/course/course';
import {
  createDefaultDraft,
  createDraftFromCourse,
  type CourseDraft,
} from '@/domain/course/courseDraft';
import { getDefaultEventName } from '@/domain/course/describeCourse';
import { resolveCourse, type CourseResolution } from '@/domain/course/resolveCourse';
import { validateName } from '@/domain/names';
import { extractSetup } from '@/domain/race/race';
import { createTypedEntry, refreshEntries, validateNewRunner } from '@/domain/race/runnerEntries';
import type { RaceSetup, RunnerEntry } from '@/domain/race/types';
import type { Athlete } from '@/domain/roster/athlete';
import type { Settings } from '@/domain/settings';
import { normalizeText } from '@/domain/text';
import { useSettings } from '@/hooks/useRuntime';

export interface SetupValues {
  draft: CourseDraft;
  eventName: string;
  runners: RunnerEntry[];
  /** The text of the Runner name field, which is not yet in `runners`. */
  typedName: string;
  /** The race distance for which the goals in `runners` were set. */
  goalDistanceM: number | null;
  voiceOn: boolean;
  coachMode: boolean;
}

export interface SetupFormState extends CourseResolution {
  values: SetupValues;
  eventNameError: string | null;
  runnerError: string | null;
  changeValues(changes: Partial<SetupValues>): void;
  changeDraft(draft: CourseDraft): void;
  addTypedRunner(): void;
  /** Returns the setup with any name still in the field, or shows what is wrong and returns null. */
  submitSetup(minRunnerCount: 0 | 1): RaceSetup | null;
}

function createInitialValues(
  setup: RaceSetup | null,
  athletes: Athlete[],
  settings: Settings,
): SetupValues {
  const draft = setup ? createDraftFromCourse(setup) : createDefaultDraft('outdoor');
  const { voiceOn, coachMode } = setup ?? settings;
  return {
    draft,
    // A default name stays empty, so that it follows a change of event.
    eventName: setup && setup.eventName !== getDefaultEventName(setup) ? setup.eventName : '',
    runners: setup ? refreshEntries(extractSetup(setup).runners, athletes) : [],
    typedName: '',
    goalDistanceM: setup ? getTotalDistanceM(setup) : draft.presetDistanceM,
    voiceOn,
    coachMode,
  };
}

export function useSetupForm(
  initialSetup: RaceSetup | null,
  athletes: Athlete[],
  onEdit: () => void,
): SetupFormState {
  const settings = useSettings();
  const [values, setValues] = useState(() => createInitialValues(initialSetup, athletes, settings));
  const [runnerError, setRunnerError] = useState<string | null>(null);
  const { course, errors } = resolveCourse(values.draft);
  const eventName = normalizeText(values.eventName);
  const eventNameError = eventName === '' ? null : validateName(eventName);

  function changeValues(changes: Partial<SetupValues>): void {
    setValues((current) => ({ ...current, ...changes }));
    setRunnerError(null);
    onEdit();
  }

  function changeDraft(draft: CourseDraft): void {
    const newCourse = resolveCourse(draft).course;
    const goalDistanceM = newCourse ? getTotalDistanceM(newCourse) : values.goalDistanceM;
    const runners =
      goalDistanceM === values.goalDistanceM
        ? values.runners
        : values.runners.map((runner) => ({ ...runner, goalMs: null }));
    changeValues({ draft, goalDistanceM, runners });
  }

  function addTypedRunner(): RunnerEntry[] | null {
    const error = validateNewRunner(values.typedName, values.runners);
    if (error !== null) {
      setRunnerError(error);
      return null;
    }
    const runners = [...values.runners, createTypedEntry(values.typedName, athletes)];
    changeValues({ runners, typedName: '' });
    return runners;
  }

  function submitSetup(minRunnerCount: 0 | 1): RaceSetup | null {
    const runners = values.typedName.trim() === '' ? values.runners : addTypedRunner();
    if (runners !== null && runners.length < minRunnerCount) {
      setRunnerError('Add at least one runner.');
      return null;
    }
    if (runners === null || course === null || eventNameError !== null) return null;
    return { ...course, eventName, runners, voiceOn: values.voiceOn, coachMode: values.coachMode };
  }

  return {
    values,
    course,
    errors,
    eventNameError,
    runnerError,
    changeValues,
    changeDraft,
    addTypedRunner,
    submitSetup,
  };
}
