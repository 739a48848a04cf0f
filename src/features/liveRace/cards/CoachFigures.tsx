import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LaneBadge } from '@/components/LaneBadge';
import { Column, flexStyles, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { fitFontSize } from '@/themes/typography';

import type { FiguresProps } from './cardContent';
import { LapProgress } from './LapProgress';
import { scaleSizes } from './scaleSizes';
import { ShortProjection } from './ShortProjection';
import { StatusLabel } from './StatusLabel';

/** At a scale of 1. */
const SIZES = {
  padding: 7,
  gap: 6,
  name: 21,
  split: 30,
  splitLineWidth: 146,
  splitOverlap: 2,
  lineHeight: 18,
  projection: 17,
  inlineProjection: 15,
  inlineProjectionWidth: 52,
  status: 11.5,
  inlineStatus: 10.5,
  minHeightForStatusLine: 124,
  /** A card this wide has room for the lap progress, and for an icon beside an inline status. */
  minWideWidth: 230,
};
const LAP_COUNT_RATIO = 0.7;

export function CoachFigures({ card, name, scale }: FiguresProps): ReactNode {
  const { course, runner, content, width, height } = card;
  const sizes = scaleSizes(SIZES, scale);
  const isWide = width >= sizes.minWideWidth;
  const splitSize = fitFontSize(
    content.lastSplit + content.lapCount,
    sizes.splitLineWidth,
    sizes.split,
  );

  return (
    <Column justify="center" style={[flexStyles.fill, { paddingHorizontal: sizes.padding }]}>
      <Row style={{ gap: sizes.gap }}>
        <LaneBadge lane={runner.lane} size={sizes.name} />
        <Text variant="heading" size={sizes.name} numberOfLines={1} style={flexStyles.fill}>
          {name}
        </Text>
        {isWide && (
          <View style={styles.progress}>
            <LapProgress course={course} runner={runner} maxSegmentCount={10} />
          </View>
        )}
      </Row>
      <Row align="baseline" justify="space-between" style={{ marginVertical: -sizes.splitOverlap }}>
        <Text variant="metric" size={splitSize}>
          {content.lastSplit}
        </Text>
        <Text variant="metric" size={splitSize * LAP_COUNT_RATIO}>
          {content.lapCount}
        </Text>
      </Row>
      {height >= sizes.minHeightForStatusLine ? (
        <View style={{ minHeight: 2 * sizes.lineHeight }}>
          <ShortProjection content={content} maxSize={sizes.projection} />
          <StatusLabel status={content.status} size={sizes.status} />
        </View>
      ) : (
        <Row justify="space-between" style={{ minHeight: sizes.lineHeight }}>
          <ShortProjection
            content={content}
            maxSize={sizes.inlineProjection}
            maxTimeWidth={sizes.inlineProjectionWidth}
          />
          <StatusLabel status={content.status} size={sizes.inlineStatus} hasIcon={isWide} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ progress: { width: '40%' } });
