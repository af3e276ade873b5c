import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText, Glyph, Touchable } from '../components/common';
import { MAX_BAR_TEXT_SCALE, TAB_BAR_HEIGHT } from '../constants/theme';
import { themedStyles } from '../context/ThemeContext';
import type { TabRoutes } from '../types/routes';

const TABS = {
  Home: {
    label: 'common.tabs.home',
    icon: 'home-variant-outline',
    activeIcon: 'home-variant',
  },
  Library: {
    label: 'common.tabs.library',
    icon: 'book-multiple-outline',
    activeIcon: 'book-multiple',
  },
  Search: {
    label: 'common.tabs.search',
    icon: 'magnify',
    activeIcon: 'magnify',
  },
  Settings: {
    label: 'common.tabs.settings',
    icon: 'cog-outline',
    activeIcon: 'cog',
  },
} as const;

/** iOS has no trait for a tab, and would not say that it can be tapped. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { label, icon, activeIcon } = TABS[route.name as keyof TabRoutes];
        const active = index === state.index;
        const tone = active ? 'link' : 'muted';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            label={t(label)}
            aria-selected={active}
            style={styles.tab}
            onPress={() => navigation.navigate(route.name)}
          >
            <Glyph name={active ? activeIcon : icon} tone={tone} size={24} />
            <AppText
              variant="caption"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
            >
              {t(label)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.panel,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
