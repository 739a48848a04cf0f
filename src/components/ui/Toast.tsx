import type { ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig } from 'react-native-toast-message';

import { TONES, type Tone } from '@/themes/colors';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, TAB_BAR_HEIGHT } from '@/themes/metrics';
import { createThemedStyles } from '@/themes/ThemeContext';

import { TextButton } from './Button';
import { flexStyles, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { useBottomMargin } from './Screen';
import { MaxFontScaleContext, Text } from './Text';

export interface ToastAction {
  label: string;
  onPress(): void;
}

const TONE_ICONS = {
  success: 'checkmark-circle',
  warning: 'information-circle',
  danger: 'alert-circle',
} satisfies Partial<Record<Tone, IconName>>;

export interface ToastContent {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  actions?: ToastAction[];
}

const TOAST_HEIGHT = 74;
const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

export function showToast(content: ToastContent): void {
  const isShort = content.tone === 'success' && !content.actions;
  ToastMessage.show({
    type: 'app',
    props: content,
    visibilityTime: isShort ? SHORT_DURATION_MS : LONG_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast(): void {
  ToastMessage.hide();
}

function Toast({ message, tone, actions = [] }: ToastContent): ReactNode {
  return (
    // On Live Race the toast must stay within the header, clear of the cards.
    <MaxFontScaleContext value={1.15}>
      <Row role="alert" gap="md" style={useStyles().toast}>
        {tone && <Icon name={TONE_ICONS[tone]} color={TONES[tone].text} />}
        <Text variant="strong" size={13} numberOfLines={3} style={flexStyles.fill}>
          {message}
        </Text>
        {actions.map(({ label, onPress }) => (
          <TextButton
            key={label}
            label={label}
            // The toast's swipe would otherwise cancel any press that moves more than 2 pt.
            cancelable={false}
            onPress={() => {
              hideToast();
              onPress();
            }}
          />
        ))}
      </Row>
    </MaxFontScaleContext>
  );
}

const TOAST_CONFIG: ToastConfig = {
  app: ({ isVisible, props }) => isVisible && <Toast {...props} />,
};

/** Shows toasts over the header, or else above the tab bar or footer. A visible toast moves too. */
export function ToastHost({ isOverHeader }: { isOverHeader: boolean }): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const headerPosition = {
    top: useSafeAreaInsets().top + SPACING.xs,
    marginHorizontal: SPACING.sm,
  };
  const bottomPosition = {
    bottom: useBottomMargin() + TAB_BAR_HEIGHT + SPACING.sm,
    marginHorizontal: Math.max(0, width - MAX_CONTENT_WIDTH) / 2 + SPACING.lg,
  };

  return (
    <View style={[styles.host, isOverHeader ? headerPosition : bottomPosition]}>
      <ToastMessage type="app" config={TOAST_CONFIG} topOffset={0} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: TOAST_HEIGHT,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    minHeight: TOAST_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 4px 16px ${colors.pressedFill}`,
  },
}));
