/** Returns `sizes` with every value multiplied by `scale`. */
export function scaleSizes<Name extends string>(
  sizes: Record<Name, number>,
  scale: number,
): Record<Name, number> {
  const scaledSizes = { ...sizes };
  for (const name in sizes) scaledSizes[name] = sizes[name] * scale;
  return scaledSizes;
}
