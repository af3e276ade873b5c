import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';
import { RADIUS, SPACE } from '../../constants/theme';
import { useLayer } from '../../context/OverlayContext';
import { themedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useReveal } from '../../hooks/useReveal';
import { AppText } from './AppText';
import { Inline } from './Layout';
import { Scrim } from './Scrim';

interface DialogProps {
  title: string;
  message?: string;
  buttons?: ReactNode;
  /** Only its own buttons close it. */
  insistent?: boolean;
}

const stay = () => {};

export function Dialog({
  title,
  message,
  buttons,
  insistent,
  children,
}: PropsWithChildren<DialogProps>) {
  const styles = useStyles();
  const { dismiss } = useLayer();
  const opacity = useReveal();
  useAnnouncement(title);
  return (
    <Scrim
      opacity={opacity}
      onEscape={insistent ? stay : dismiss}
      style={styles.centered}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal
        style={[styles.dialog, { opacity }]}
      >
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <AppText heading={1} variant="title">
            {title}
          </AppText>
          {!!message && <AppText tone="muted">{message}</AppText>}
          {children}
        </ScrollView>
        {buttons && (
          <Inline gap="sm" wrap style={styles.buttons}>
            {buttons}
          </Inline>
        )}
      </Animated.View>
    </Scrim>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  centered: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    marginBottom: SPACE.xxl,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panel,
    boxShadow: shadows.raised,
  },
  content: { gap: 12, padding: SPACE.lg },
  buttons: { padding: SPACE.lg, paddingTop: SPACE.xs },
}));
