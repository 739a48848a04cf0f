import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/themes/colors';
import { useTheme } from '@/themes/ThemeContext';

export function Spinner({ color = 'accentText' }: { color?: ColorName }): ReactNode {
  return <ActivityIndicator aria-hidden color={useTheme().colors[color]} />;
}
