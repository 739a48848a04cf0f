import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/themes/metrics';
import { createThemedStyles, useTheme } from '@/themes/ThemeContext';

interface CardProps extends ViewProps {
  isAccented?: boolean;
}

export function Card({ isAccented, style, children, ...props }: CardProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.card, isAccented && styles.accented, style]} {...props}>
      <LinearGradient
        colors={[colors.cardHighlight, colors.cardHighlightEnd]}
        style={styles.highlight}
      />
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card whose children are rows with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={useStyles().group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardFill,
    overflow: 'hidden',
  },
  accented: { borderColor: colors.accentBorder, boxShadow: `0 0 14px ${colors.accentShadow}` },
  highlight: { position: 'absolute', top: 0, left: 0, right: 0, height: 32, pointerEvents: 'none' },
  group: { paddingVertical: 2 },
  divider: { height: 1, backgroundColor: colors.divider },
}));
