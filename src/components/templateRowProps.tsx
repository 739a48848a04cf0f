import { describeCourse, SHORT_MODE_NAMES } from '@/domain/course/describeCourse';
import type { Template } from '@/domain/race/types';
import { formatCount } from '@/domain/text';

import { MODE_ICONS } from './raceAppearance';
import { IconTile } from './ui/IconTile';
import type { ListRowProps } from './ui/ListRow';

/** Returns the content of a template's row, for any kind of list row. */
export function getTemplateRowProps(template: Template): ListRowProps {
  const details = [
    SHORT_MODE_NAMES[template.mode],
    describeCourse(template),
    formatCount(template.runners.length, 'runner'),
  ];
  return {
    title: template.name,
    subtitle: details.join(' · '),
    leading: <IconTile icon={MODE_ICONS[template.mode]} />,
  };
}
