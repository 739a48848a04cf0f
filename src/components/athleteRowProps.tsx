import { StyleSheet } from 'react-native';

import type { AthleteDetails } from '@/domain/roster/athlete';

import { Avatar } from './Avatar';
import type { ListRowProps } from './ui/ListRow';
import { Text } from './ui/Text';

/** Returns the content of an athlete's row, for any kind of list row. */
export function getAthleteRowProps({ name, team, bibNumber }: AthleteDetails): ListRowProps {
  return {
    title: name,
    subtitle: team,
    leading: <Avatar name={name} />,
    trailing: bibNumber !== null && (
      <Text
        variant="metric"
        size={20}
        color="textSecondary"
        numberOfLines={1}
        style={styles.bibNumber}
      >
        #{bibNumber}
      </Text>
    ),
  };
}

const styles = StyleSheet.create({ bibNumber: { maxWidth: 80 } });
