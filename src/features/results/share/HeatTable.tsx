import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { condenseRace } from '@/domain/results/splitGroups';
import { formatTime } from '@/domain/time/formatTime';
import { SPACING } from '@/themes/metrics';
import { createThemedStyles } from '@/themes/ThemeContext';
import { fitCommonFontSize } from '@/themes/typography';

import { CARD_BODY_SIZE } from './cardMetrics';
import type { HeatProps } from './heatProps';
import { ResultLine } from './ResultLine';

const CONTENT_WIDTH = CARD_BODY_SIZE.width - 2 * (SPACING.lg + 1);
const LABEL_ROW_HEIGHT = 26;
const MAX_CELL_WIDTH = 84;
/** Font sizes, as fractions of a row's height. */
const FONT_RATIOS = { finalTime: 0.45, split: 0.31 };
const MAX_FONT_SIZES = { finalTime: 32, split: 20, label: 13 };
/** The fraction of a cell's width that its text may fill. */
const FILL_RATIOS = { split: 0.92, label: 0.95 };

/** The body of a card for six to ten runners: a row for each, under one row of split labels. */
export function HeatTable({ race, recordRunnerIds }: HeatProps): ReactNode {
  const styles = useStyles();
  const results = condenseRace(race);
  const mostComplete = results.reduce((best, result) =>
    result.runner.splits.length > best.runner.splits.length ? result : best,
  );
  const labels = mostComplete.groups.map((group) => group.label);
  const times = results.flatMap(({ groups }) => groups.map(({ timeMs }) => formatTime(timeMs)));

  const cell = { width: Math.min(MAX_CELL_WIDTH, CONTENT_WIDTH / labels.length) };
  const rowHeight = (CARD_BODY_SIZE.height - LABEL_ROW_HEIGHT) / results.length;
  const labelSize = fitCommonFontSize(labels, cell.width * FILL_RATIOS.label, MAX_FONT_SIZES.label);
  const splitSize = fitCommonFontSize(
    times,
    cell.width * FILL_RATIOS.split,
    Math.min(rowHeight * FONT_RATIOS.split, MAX_FONT_SIZES.split),
  );

  return (
    <Card style={styles.table}>
      <Row style={styles.labelRow}>
        {labels.map((label) => (
          <Text key={label} variant="metric" size={labelSize} color="accentText" style={cell}>
            {label}
          </Text>
        ))}
      </Row>
      {results.map(({ runner, groups }) => (
        <View key={runner.id} style={styles.row}>
          <ResultLine
            race={race}
            runner={runner}
            isRecord={recordRunnerIds.includes(runner.id)}
            width={CONTENT_WIDTH}
            timeSize={Math.min(rowHeight * FONT_RATIOS.finalTime, MAX_FONT_SIZES.finalTime)}
          />
          <Row>
            {groups.map(({ label, timeMs }) => (
              <Text
                key={label}
                variant="metric"
                size={splitSize}
                color="textSecondary"
                style={cell}
              >
                {formatTime(timeMs)}
              </Text>
            ))}
          </Row>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { flex: 1, paddingTop: 2, paddingBottom: SPACING.xs },
  labelRow: { height: LABEL_ROW_HEIGHT },
  row: { flex: 1, justifyContent: 'center', borderTopWidth: 1, borderTopColor: colors.divider },
}));
