import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import {
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {
  HEADER_HEIGHT,
  MAX_BAR_TEXT_SCALE,
  SPACE,
  TOUCH_TARGET,
} from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Layout';

interface ScreenProps {
  title: string;
  /** A tab has a large title, a page a way back, and an editor a way to cancel. */
  kind?: 'tab' | 'page' | 'editor';
  actions?: ReactNode;
  /** Stays under the scrolling content and, in an editor, above the keyboard. */
  footer?: ReactNode;
}

const TAB_EDGES = ['top', 'left', 'right'] as const;

export function Screen({
  title,
  kind = 'page',
  actions,
  footer,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTab = kind === 'tab';
  return (
    <SafeAreaView edges={isTab ? TAB_EDGES : undefined} style={styles.screen}>
      <Inline gap="xs" style={styles.header}>
        {!isTab && (
          <View style={styles.side}>
            <IconButton
              icon={kind === 'editor' ? 'close' : 'arrow-left'}
              label={t(kind === 'editor' ? 'common.cancel' : 'common.back')}
              onPress={() => navigation.goBack()}
            />
          </View>
        )}
        <AppText
          heading={1}
          variant={isTab ? 'display' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          style={[styles.title, isTab && styles.tabTitle]}
        >
          {title}
        </AppText>
        <Inline style={kind === 'editor' && styles.editorActions}>
          {actions}
        </Inline>
      </Inline>
      <Stack fill>{children}</Stack>
      {footer && (
        <KeyboardStickyView
          enabled={kind === 'editor'}
          offset={{ opened: insets.bottom }}
          style={styles.footer}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  header: {
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  side: { width: TOUCH_TARGET },
  title: { flex: 1 },
  tabTitle: { paddingLeft: 12 },
  editorActions: { paddingRight: 12 },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.canvas,
  },
}));
