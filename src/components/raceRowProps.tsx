import { SHORT_MODE_NAMES } from '@/domain/course/describeCourse';
import type { RaceSummary } from '@/domain/race/types';
import { formatFinalTime } from '@/domain/results/runnerResult';
import { formatCount } from '@/domain/text';
import { formatDate } from '@/domain/time/formatDate';

import { MODE_ICONS } from './raceAppearance';
import { Badge } from './ui/Badge';
import { IconTile } from './ui/IconTile';
import type { ListRowProps } from './ui/ListRow';
import { Text } from './ui/Text';

/** Returns the content of a race's row, for any kind of list row. */
export function getRaceRowProps(race: RaceSummary): ListRowProps {
  const details = [
    formatDate(race.startEpochMs, 'day'),
    SHORT_MODE_NAMES[race.mode],
    formatCount(race.runnerCount, 'runner'),
  ];
  return {
    title: race.eventName,
    value: <Text variant="metric">{formatFinalTime(race.bestFinishMs)}</Text>,
    subtitle: details.join(' · '),
    badge: race.state === 'stopped' && <Badge text="Stopped" tone="warning" />,
    leading: <IconTile icon={MODE_ICONS[race.mode]} />,
    trailing: null,
  };
}
