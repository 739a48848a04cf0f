import type { ReactNode } from 'react';

import { CLASSIFICATION_TONES } from '@/components/raceAppearance';
import { Badge } from '@/components/ui/Badge';
import { FittedText } from '@/components/ui/FittedText';
import { flexStyles, Row } from '@/components/ui/Flex';
import { sumValues } from '@/domain/collections';
import { CLASSIFICATION_NAMES } from '@/domain/pace/classification';
import type { Race, Runner } from '@/domain/race/types';
import {
  describeMissingSplits,
  formatFinalTime,
  getSplitLabel,
} from '@/domain/results/runnerResult';
import type { Tone } from '@/themes/colors';

interface Note {
  text: string;
  tone?: Tone;
}

interface ResultLineProps {
  race: Race;
  runner: Runner;
  isRecord: boolean;
  width: number;
  timeSize: number;
}

const TIME_WIDTH_RATIO = 0.34;
/** The width of a badge's character, as a fraction of its font size. */
const BADGE_CHARACTER_WIDTH = 0.6;

function listNotes(race: Race, runner: Runner, isRecord: boolean): Note[] {
  const { classification, splits, status } = runner;
  const missingSplits = describeMissingSplits(race, runner);
  const notes: Note[] = [];
  if (missingSplits !== null) notes.push({ text: missingSplits });
  else if (classification) {
    notes.push({
      text: CLASSIFICATION_NAMES[classification],
      tone: CLASSIFICATION_TONES[classification],
    });
  }
  if (status === 'dnf' && splits.length > 0) {
    notes.push({ text: `Timed to ${getSplitLabel(race, runner, splits.length)}` });
  }
  if (isRecord) notes.push({ text: 'PR', tone: 'record' });
  return notes;
}

/** A runner's name, badges and final time on one line of `width`. */
export function ResultLine({
  race,
  runner,
  isRecord,
  width,
  timeSize,
}: ResultLineProps): ReactNode {
  const notes = listNotes(race, runner, isRecord);
  const badgeSize = timeSize < 30 ? 9 : 11;
  const badgesWidth = sumValues(
    notes.map(({ text }) => (text.length + 4) * badgeSize * BADGE_CHARACTER_WIDTH),
  );
  const timeWidth = Math.min(width * TIME_WIDTH_RATIO, timeSize * 4.5);
  return (
    <Row>
      <Row gap="sm" style={flexStyles.fill}>
        <FittedText
          variant="metric"
          size={Math.max(timeSize * 0.7, 19)}
          maxWidth={width - timeWidth - badgesWidth}
        >
          {runner.displayName}
        </FittedText>
        {notes.map((note) => (
          <Badge key={note.text} size={badgeSize} {...note} />
        ))}
      </Row>
      <FittedText
        variant="metric"
        size={timeSize}
        maxWidth={timeWidth}
        color={runner.finishMs === null ? 'textMuted' : 'textPrimary'}
      >
        {formatFinalTime(runner.finishMs)}
      </FittedText>
    </Row>
  );
}
