import { useState } from 'react';

import { getItem } from '@/domain/collections';

/** The magnification of a zoom value differs between cameras, so the levels have no numbers. */
const ZOOM_LEVELS = [
  { name: 'Wide', value: 0 },
  { name: 'Mid', value: 0.2 },
  { name: 'Close', value: 0.35 },
];

export function useZoom(): { name: string; value: number; selectNextLevel(): void } {
  const [index, setIndex] = useState(0);
  return {
    ...getItem(ZOOM_LEVELS, index),
    selectNextLevel: () => setIndex((index + 1) % ZOOM_LEVELS.length),
  };
}
