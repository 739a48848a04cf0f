import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CLASSIFICATION_TONES } from '@/components/raceAppearance';
import { Badge } from '@/components/ui/Badge';
import { FittedText } from '@/components/ui/FittedText';
import { Column, flexStyles, Row } from '@/components/ui/Flex';
import { describeClassification } from '@/domain/pace/classification';
import type { Race, Runner } from '@/domain/race/types';
import { describeMissingSplits, formatFinalTime, formatPace } from '@/domain/results/runnerResult';
import { getCondensedGroupSize, groupSplits } from '@/domain/results/splitGroups';
import type { PaceUnit } from '@/domain/settings';

import { CARD_BODY_SIZE } from './cardMetrics';
import { SplitBars } from './SplitBars';

interface SoloResultProps {
  race: Race;
  runner: Runner;
  isRecord: boolean;
  paceUnit: PaceUnit;
}

/** The body of one runner's card: an oversized final time above a bar for each split. */
export function SoloResult({ race, runner, isRecord, paceUnit }: SoloResultProps): ReactNode {
  const { classification } = runner;
  const detail = describeMissingSplits(race, runner) ?? formatPace(race, runner, paceUnit);
  const groups = groupSplits(race, runner, getCondensedGroupSize(race));
  return (
    <Column justify="space-evenly" style={flexStyles.fill}>
      <Column>
        <FittedText variant="metric" size={40} maxWidth={CARD_BODY_SIZE.width}>
          {runner.displayName}
        </FittedText>
        <FittedText
          variant="metric"
          size={148}
          maxWidth={CARD_BODY_SIZE.width}
          style={styles.finalTime}
        >
          {formatFinalTime(runner.finishMs)}
        </FittedText>
        <Row gap="sm">
          {classification && (
            <Badge
              size={13}
              text={describeClassification(classification)}
              tone={CLASSIFICATION_TONES[classification]}
            />
          )}
          {isRecord && <Badge size={13} text="Personal record" tone="record" />}
          {detail !== null && <Badge size={13} text={detail} />}
        </Row>
      </Column>
      {groups.length > 0 && <SplitBars groups={groups} />}
    </Column>
  );
}

const styles = StyleSheet.create({ finalTime: { marginTop: -18, marginBottom: -6 } });
