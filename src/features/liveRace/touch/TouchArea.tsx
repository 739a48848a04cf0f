import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { expandRectangle } from '@/domain/geometry';
import { useServices } from '@/services/services';

import { createTapTracker, type TouchTarget } from './tapTracker';
import { createTargetRegistry, type TargetRegistry } from './targetRegistry';

const RegistryContext = createContext<TargetRegistry | null>(null);

interface TouchAreaProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Routes every finger inside it to the `TargetView` under that finger. */
export function TouchArea({ style, children }: TouchAreaProps): ReactNode {
  const { Surface } = useServices().touchSurface;
  const [registry] = useState(createTargetRegistry);
  const [tracker] = useState(() => createTapTracker(registry.findTarget));
  useEffect(() => tracker.cancelAllTouches, [tracker]);

  return (
    <RegistryContext value={registry}>
      <Surface listener={tracker} style={style}>
        {children}
      </Surface>
    </RegistryContext>
  );
}

interface TargetViewProps extends ViewProps {
  /** Null disables the view. Keep it mounted: Android drops all fingers when a touched view goes. */
  target: TouchTarget | null;
  /** How far outside the view a touch still counts. */
  hitMargin?: number;
}

export function TargetView({ target, hitMargin = 0, ...props }: TargetViewProps): ReactNode {
  const { measureView } = useServices().touchSurface;
  const registry = use(RegistryContext);
  if (registry === null) throw new Error('TargetView must be rendered inside a TouchArea');
  const viewRef = useRef<View>(null);
  const getTarget = useEffectEvent(() => target);

  useEffect(() => {
    const view = viewRef.current;
    if (view === null) return;
    return registry.addSource({
      measureRectangle: async () => expandRectangle(await measureView(view), hitMargin),
      getTarget: () => getTarget(),
    });
  }, [registry, measureView, hitMargin]);

  return <View ref={viewRef} collapsable={false} onLayout={registry.measureSources} {...props} />;
}
