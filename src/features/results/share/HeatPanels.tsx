import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, flexStyles, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { condenseRace } from '@/domain/results/splitGroups';
import { formatTime } from '@/domain/time/formatTime';
import { SPACING } from '@/themes/metrics';
import { createThemedStyles } from '@/themes/ThemeContext';
import { fitCommonFontSize } from '@/themes/typography';

import { CARD_BODY_SIZE } from './cardMetrics';
import type { HeatProps } from './heatProps';
import { ResultLine } from './ResultLine';

const PANEL_PADDING = 20;
const CONTENT_WIDTH = CARD_BODY_SIZE.width - 2 * (PANEL_PADDING + 1);
const MIN_COLUMN_COUNT = 3;
const PREFERRED_COLUMN_COUNT = 5;
const MAX_RUNNERS_FOR_TWO_ROWS = 3;
/** Font sizes, as fractions of a line's height. */
const FONT_RATIOS = { finalTime: 0.64, split: 0.38 };
const MAX_FONT_SIZES = { finalTime: 54, split: 36 };
const MIN_LABEL_SIZE = 11;
/** The fraction of a cell's width that its text may fill. */
const FILL_RATIOS = { split: 0.9, label: 0.95 };

/** The body of a card for two to five runners: a panel for each. */
export function HeatPanels({ race, recordRunnerIds }: HeatProps): ReactNode {
  const styles = useStyles();
  const results = condenseRace(race);
  const allGroups = results.flatMap(({ groups }) => groups);
  const groupCount = Math.max(MIN_COLUMN_COUNT, ...results.map(({ groups }) => groups.length));
  const rowCount =
    groupCount > PREFERRED_COLUMN_COUNT && results.length <= MAX_RUNNERS_FOR_TWO_ROWS ? 2 : 1;
  const cellWidth = Math.floor(CONTENT_WIDTH / Math.ceil(groupCount / rowCount));

  // The result line and each row of splits get an equal share of a panel's height.
  const lineHeight = CARD_BODY_SIZE.height / results.length / (rowCount + 1);
  const splitSize = fitCommonFontSize(
    allGroups.map(({ timeMs }) => formatTime(timeMs)),
    cellWidth * FILL_RATIOS.split,
    Math.min(lineHeight * FONT_RATIOS.split, MAX_FONT_SIZES.split),
  );
  const labelSize = fitCommonFontSize(
    allGroups.map(({ label }) => label),
    cellWidth * FILL_RATIOS.label,
    Math.max(splitSize / 2, MIN_LABEL_SIZE),
  );

  return (
    <Column gap="sm" style={flexStyles.fill}>
      {results.map(({ runner, groups }, index) => (
        <Card
          key={runner.id}
          style={[styles.panel, index === 0 && runner.finishMs !== null && styles.fastestPanel]}
        >
          <ResultLine
            race={race}
            runner={runner}
            isRecord={recordRunnerIds.includes(runner.id)}
            width={CONTENT_WIDTH}
            timeSize={Math.min(lineHeight * FONT_RATIOS.finalTime, MAX_FONT_SIZES.finalTime)}
          />
          <Row style={styles.cells}>
            {groups.map(({ label, timeMs }) => (
              <View key={label} style={{ width: cellWidth }}>
                <Text variant="metric" size={labelSize} color="textMuted">
                  {label}
                </Text>
                <Text variant="metric" size={splitSize}>
                  {formatTime(timeMs)}
                </Text>
              </View>
            ))}
            {groups.length === 0 && <Text color="textMuted">No splits recorded</Text>}
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flex: 1,
    justifyContent: 'space-evenly',
    paddingHorizontal: PANEL_PADDING,
    paddingTop: 0,
    paddingBottom: SPACING.xs,
  },
  fastestPanel: { borderColor: colors.accent },
  cells: { flexWrap: 'wrap', rowGap: SPACING.xs },
}));
