import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { Column, flexStyles, Row } from '@/components/ui/Flex';
import { Glow } from '@/components/ui/Glow';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TrackLanes } from '@/components/ui/TrackLanes';
import { getItem } from '@/domain/collections';
import { MODE_NAMES } from '@/domain/course/describeCourse';
import { getRaceEpochMs } from '@/domain/race/race';
import type { Race } from '@/domain/race/types';
import type { PaceUnit } from '@/domain/settings';
import { formatDate } from '@/domain/time/formatDate';
import { SPACING } from '@/themes/metrics';
import { createThemedStyles } from '@/themes/ThemeContext';

import { CARD_BODY_SIZE, CARD_FOOTER_HEIGHT, CARD_HEADER_HEIGHT, CARD_MARGIN } from './cardMetrics';
import { HeatPanels } from './HeatPanels';
import { HeatTable } from './HeatTable';
import { SoloResult } from './SoloResult';

const MAX_PANEL_COUNT = 5;

interface ShareCardProps {
  race: Race;
  recordRunnerIds: string[];
  paceUnit: PaceUnit;
}

function CardBody({ race, recordRunnerIds, paceUnit }: ShareCardProps): ReactNode {
  if (race.runners.length > MAX_PANEL_COUNT) {
    return <HeatTable race={race} recordRunnerIds={recordRunnerIds} />;
  }
  if (race.runners.length > 1) return <HeatPanels race={race} recordRunnerIds={recordRunnerIds} />;
  const runner = getItem(race.runners, 0);
  return (
    <SoloResult
      race={race}
      runner={runner}
      isRecord={recordRunnerIds.includes(runner.id)}
      paceUnit={paceUnit}
    />
  );
}

export function ShareCard(props: ShareCardProps): ReactNode {
  const { race } = props;
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Glow />
      <TrackLanes width={150} />
      <Column justify="center" style={styles.header}>
        <Text variant="label" size={13} color="accentText">
          {formatDate(getRaceEpochMs(race), 'full')} · {MODE_NAMES[race.mode]}
        </Text>
        <FittedText variant="heading" size={44} maxWidth={CARD_BODY_SIZE.width}>
          {race.eventName}
        </FittedText>
      </Column>
      <View style={CARD_BODY_SIZE}>
        <CardBody {...props} />
      </View>
      <Row gap="sm" style={styles.footer}>
        <Icon name="notifications" size={22} color="accent" />
        <Text variant="button" size={24} style={flexStyles.fill}>
          BELL LAP
        </Text>
        <Text variant="label" color="textMuted">
          Hand timed
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flex: 1, paddingHorizontal: CARD_MARGIN, backgroundColor: colors.background },
  header: { height: CARD_HEADER_HEIGHT, paddingTop: SPACING.xl },
  footer: { height: CARD_FOOTER_HEIGHT, paddingBottom: SPACING.sm },
}));
