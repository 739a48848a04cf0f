import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AthleteDetails } from '@/domain/roster/athlete';
import { getInitials } from '@/domain/text';
import { RADIUS } from '@/themes/metrics';
import { createThemedStyles } from '@/themes/ThemeContext';

import { flexStyles } from './ui/Flex';
import type { ListRowProps } from './ui/ListRow';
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

function BibNumber({ bibNumber }: { bibNumber: string }): ReactNode {
  return (
    <Text
      variant="metric"
      size={20}
      color="textSecondary"
      numberOfLines={1}
      style={useStyles().bibNumber}
    >
      #{bibNumber}
    </Text>
  );
}

/** Returns the content of an athlete's row, for any kind of list row. */
export function getAthleteRowProps({ name, team, bibNumber }: AthleteDetails): ListRowProps {
  return {
    title: name,
    subtitle: team,
    leading: <Avatar name={name} />,
    trailing: bibNumber === null ? null : <BibNumber bibNumber={bibNumber} />,
  };
}

const useStyles = createThemedStyles((colors) => ({
  avatar: { width: 42, height: 42, borderRadius: RADIUS.pill, backgroundColor: colors.accentFill },
  largeAvatar: { width: 66, height: 66, borderWidth: 2, borderColor: colors.accent },
  bibNumber: { maxWidth: 80 },
}));
