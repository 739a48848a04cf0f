import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { flexStyles, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { OverlayImage } from '@/domain/overlay/layer';
import { createThemedStyles } from '@/themes/ThemeContext';

const PLATE_PADDING = 20;

/** Draws one overlay image in its design units, for the preview and for the export's PNG files. */
export function OverlayPicture({ image }: { image: OverlayImage }): ReactNode {
  const styles = useStyles();
  switch (image.kind) {
    case 'plate': {
      const textWidth = image.width - image.clockWidth - 2 * PLATE_PADDING;
      return (
        <View style={styles.plate}>
          <View style={styles.nameArea}>
            <FittedText variant="heading" size={38} maxWidth={textWidth}>
              {image.name.toUpperCase()}
            </FittedText>
            <FittedText variant="metric" size={19} maxWidth={textWidth} color="textSecondary">
              {image.caption}
            </FittedText>
          </View>
          <View style={[styles.accent, { width: image.clockWidth }]} />
        </View>
      );
    }
    case 'clock':
      return (
        <View style={[flexStyles.fill, flexStyles.center]}>
          <Text variant="metric" size={54} color="onAccent">
            {image.text}
          </Text>
        </View>
      );
    case 'split':
      return (
        <Row justify="space-between" style={[styles.split, image.isFinal && styles.accent]}>
          <Text variant="metric" size={22}>
            {image.label}
          </Text>
          <FittedText variant="metric" size={30} maxWidth={image.width / 2}>
            {image.time}
          </FittedText>
        </Row>
      );
  }
}

const useStyles = createThemedStyles((colors) => ({
  plate: { flex: 1, flexDirection: 'row', borderRadius: 18, overflow: 'hidden' },
  nameArea: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: PLATE_PADDING,
    backgroundColor: colors.mediaFill,
  },
  split: { flex: 1, paddingHorizontal: 14, borderRadius: 12, backgroundColor: colors.mediaFill },
  accent: { backgroundColor: colors.accent },
}));
