import type { ViewProps } from 'react-native';

const TARGET_SIZE = 100;
const targetNames: string[] = [];

/** Jest has no layout engine, so each touch target gets a rectangle of its own, by name. */
export function getTargetRectangle(name: string) {
  if (!targetNames.includes(name)) targetNames.push(name);
  return {
    x: 0,
    y: targetNames.indexOf(name) * 2 * TARGET_SIZE,
    width: TARGET_SIZE,
    height: TARGET_SIZE,
  };
}

/** A target's name is its test id, or else its label. */
export async function measureFakeView(view: unknown) {
  const { props } = view as { props: ViewProps };
  return getTargetRectangle(String(props.testID ?? props['aria-label']));
}
