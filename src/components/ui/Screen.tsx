import type { ReactNode, Ref } from 'react';
import { FlatList, View, type FlatListProps, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING, TAB_BAR_HEIGHT } from '@/themes/metrics';
import { createThemedStyles } from '@/themes/ThemeContext';

import { Glow } from './Glow';

/** The background, the top inset, and a centered column. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <Glow />
      <View style={[styles.column, { paddingTop: top }]}>{children}</View>
    </View>
  );
}

/** Returns the space to leave under the lowest control, which clears the home indicator. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

/** Controls that stay above a screen's scrolling content. */
export function ScreenToolbar({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().toolbar}>{children}</View>;
}

/** Actions that stay under a screen's scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  return <View style={[useStyles().footer, { paddingBottom: useBottomMargin() }]}>{children}</View>;
}

/** What the end of a screen's scrolling content must clear. */
type BottomEdge = 'screen' | 'footer' | 'tabBar';

function useContentStyle(bottomEdge: BottomEdge): ViewStyle {
  const bottomMargin = useBottomMargin();
  const bottomInsets = { screen: bottomMargin, footer: 0, tabBar: bottomMargin + TAB_BAR_HEIGHT };
  return {
    flexGrow: 1,

    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: bottomInsets[bottomEdge] + SPACING.lg,
  };
}

/** Leaves room for a field's message between the field and the keyboard. */
const KEYBOARD_OFFSET = 72;

interface ScreenScrollProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  bottomEdge: BottomEdge;
  children: ReactNode;
}

export function ScreenScroll({ ref, bottomEdge, children }: ScreenScrollProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentStyle(bottomEdge), { gap: SPACING.md }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

function ItemGap(): ReactNode {
  return <View style={{ height: SPACING.sm }} />;
}

export function ScreenList<Item>({
  bottomEdge,
  ...props
}: FlatListProps<Item> & { bottomEdge: BottomEdge }): ReactNode {
  return (
    <FlatList
      testID="screen-list"
      contentContainerStyle={useContentStyle(bottomEdge)}
      ItemSeparatorComponent={ItemGap}
      ListHeaderComponentStyle={{ marginBottom: SPACING.sm }}
      ListFooterComponentStyle={{ marginTop: SPACING.sm }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
