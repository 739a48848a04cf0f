import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { flexStyles } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useBottomMargin } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, TAB_BAR_HEIGHT } from '@/themes/metrics';
import { createThemedStyles, useTheme } from '@/themes/ThemeContext';

export const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Race', icon: 'stopwatch' },
  { routeName: 'history', label: 'History', icon: 'time' },
  { routeName: 'roster', label: 'Roster', icon: 'people' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
];

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const paddingBottom = useBottomMargin();
  return (
    <View style={[styles.container, { paddingBottom }]}>
      <LinearGradient
        colors={[colors.backgroundClear, colors.background]}
        locations={[0, 0.75]}
        style={flexStyles.decoration}
      />
      <View role="tablist" style={styles.bar}>
        <BlurView intensity={30} tint={isDark ? 'dark' : 'light'} style={flexStyles.decoration} />
        <View style={[flexStyles.decoration, styles.tint]} />
        {TABS.map(({ routeName, label, icon }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accentText' : 'textPrimary';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              label={label}
              style={[styles.tab, flexStyles.center, isSelected && styles.selectedTab]}
              onPress={() => navigation.navigate(routeName)}
            >
              <Icon name={icon} color={color} />
              <Text variant="badge" color={color} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH - 2 * SPACING.lg,
    height: TAB_BAR_HEIGHT,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  // Nearly opaque, because Android draws no blur.
  tint: { backgroundColor: colors.tabBarFill },
  tab: { flex: 1, gap: 2, borderRadius: RADIUS.pill },
  selectedTab: { backgroundColor: colors.accentFill },
}));
