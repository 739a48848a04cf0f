import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getInitials } from '@/domain/names';
import { RADIUS } from '@/themes/metrics';
import { createThemedStyles } from '@/themes/ThemeContext';

import { flexStyles } from './ui/Flex';
import { Text } from './ui/Text';

export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.largeAvatar, flexStyles.center]}>
      <Text variant="heading" size={isLarge ? 28 : 17} color="accentText" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: { width: 42, height: 42, borderRadius: RADIUS.pill, backgroundColor: colors.accentFill },
  largeAvatar: { width: 66, height: 66, borderWidth: 2, borderColor: colors.accent },
}));
