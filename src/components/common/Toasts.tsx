import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import {
  HEADER_HEIGHT,
  RADIUS,
  SPACE,
  TOUCH_TARGET,
} from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Inline } from './Layout';
import type { Action } from './Notice';

const ICONS = {
  good: 'check-circle',
  link: 'information',
  danger: 'alert-circle',
} as const;

interface ToastCardProps {
  text: string;
  tone?: keyof typeof ICONS;
  action?: Action;
}

const GLANCE_MS = 2500;
const READ_AND_ACT_MS = 8000;

let hiding: ReturnType<typeof setTimeout> | undefined;

export function showToast(
  text: string,
  options: Omit<ToastCardProps, 'text'> = {},
) {
  const lingers = options.action || options.tone === 'danger';
  // The library resets its own timer a render too late: the last toast's could hide this one's Undo.
  clearTimeout(hiding);
  hiding = setTimeout(Toast.hide, lingers ? READ_AND_ACT_MS : GLANCE_MS);
  Toast.show({ type: 'card', props: { text, ...options }, autoHide: false });
}

const CONFIG: ToastConfig = {
  card: ({ isVisible, props }) => isVisible && <ToastCard {...props} />,
};

/** Toasts hang under the header, so that they never cover Back or Save. */
export function ToastHost() {
  return (
    <Toast
      config={CONFIG}
      topOffset={useSafeAreaInsets().top + HEADER_HEIGHT}
    />
  );
}

function ToastCard({ text, tone = 'good', action }: ToastCardProps) {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <View role="alert" style={[styles.toast, !action && styles.untouchable]}>
      <Inline gap="sm" style={styles.message}>
        <Glyph name={ICONS[tone]} tone={tone} />
        <AppText variant="label">{text}</AppText>
      </Inline>
      {action && (
        <ActionButton
          look="plain"
          // Or the toast's swipe takes over a tap that moves by two points.
          cancelable={false}
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, dark, shadows }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
    maxWidth: '92%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: dark ? colors.inset : colors.panel,
    boxShadow: shadows.raised,
  },
  message: { maxWidth: '100%', paddingVertical: 12 },
  untouchable: { pointerEvents: 'none' },
}));
