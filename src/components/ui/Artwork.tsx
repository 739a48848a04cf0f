import type { ReactNode } from 'react';
import { View } from 'react-native';

import { THEMES } from '@/themes/colors';
import { ThemeContext } from '@/themes/ThemeContext';

import { MaxFontScaleContext } from './Text';

interface ArtworkProps {
  /** The size in which `children` are laid out. */
  designSize: { width: number; height: number };
  /** The size that they are scaled to. */
  size: { width: number; height: number };
  children: ReactNode;
}

/** Content for export, whose layout does not depend on the device, theme or system text size. */
export function Artwork({ designSize, size, children }: ArtworkProps): ReactNode {
  return (
    <View style={{ width: size.width, height: size.height }}>
      <View
        style={{
          position: 'absolute',
          width: designSize.width,
          height: designSize.height,
          transformOrigin: 'top left',
          transform: [
            { scaleX: size.width / designSize.width },
            { scaleY: size.height / designSize.height },
          ],
        }}
      >
        <ThemeContext value={THEMES.dark}>
          <MaxFontScaleContext value={1}>{children}</MaxFontScaleContext>
        </ThemeContext>
      </View>
    </View>
  );
}
