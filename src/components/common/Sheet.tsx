import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS, SPACE } from '../../constants/theme';
import { useLayer } from '../../context/OverlayContext';
import { themedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useReveal } from '../../hooks/useReveal';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Inline } from './Layout';
import { Scrim } from './Scrim';

interface SheetProps {
  title: string;
  /** Fills the screen, for children that bring their own scrolling list. */
  tall?: boolean;
  footer?: ReactNode;
  /** Asked before the reader dismisses the sheet, while it holds typed text. */
  confirmClose?(): Promise<boolean>;
}

const SLIDE_DISTANCE = 120;

export function Sheet({
  title,
  tall,
  footer,
  confirmClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const layer = useLayer();
  const paddingBottom = useSafeAreaInsets().bottom;
  useAnnouncement(title);
  const reveal = useReveal();
  const dragged = useSharedValue(0);

  async function dismiss() {
    if (!confirmClose || (await confirmClose())) {
      layer.dismiss();
    } else {
      dragged.set(withTiming(0));
    }
  }

  const drag = usePanGesture({
    activeOffsetY: SPACE.sm,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragged.set(Math.max(0, translationY));
    },
    onDeactivate: () => {
      'worklet';
      if (dragged.get() > SLIDE_DISTANCE / 2) {
        scheduleOnRN(dismiss);
      } else {
        dragged.set(withTiming(0));
      }
    },
  });
  const slide = useAnimatedStyle(() => ({
    opacity: reveal.get(),
    transform: [
      { translateY: (1 - reveal.get()) * SLIDE_DISTANCE + dragged.get() },
    ],
  }));

  return (
    <Scrim opacity={reveal} onEscape={dismiss} style={styles.bottom}>
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal
        style={[styles.sheet, tall && styles.tall, { paddingBottom }, slide]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <Inline style={styles.header}>
              <AppText heading={1} variant="title" numberOfLines={3}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                tone="muted"
                label={t('common.close')}
                onPress={dismiss}
              />
            </Inline>
          </View>
        </GestureDetector>
        {tall ? (
          <View style={styles.tall}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.padded}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.padded}>{footer}</View>}
      </Animated.View>
    </Scrim>
  );
}

/** The footer of a sheet whose choices take effect as they are made. */
export function DoneButton() {
  const { t } = useTranslation();
  return <ActionButton label={t('common.done')} onPress={useLayer().dismiss} />;
}

const useStyles = themedStyles(({ colors }) => ({
  bottom: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.canvas,
    borderTopLeftRadius: SPACE.lg,
    borderTopRightRadius: SPACE.lg,
    boxShadow: `0 -1px 0 ${colors.divider}`,
  },
  tall: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.outline,
  },
  header: {
    justifyContent: 'space-between',
    padding: SPACE.xs,
    paddingLeft: SPACE.md,
  },
  padded: { gap: SPACE.md, padding: SPACE.md, paddingTop: SPACE.sm },
}));
