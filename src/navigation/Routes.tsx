import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';
import { AboutScreen } from '../screens/AboutScreen';
import { BookEditorScreen } from '../screens/BookEditorScreen';
import { BookScreen } from '../screens/BookScreen';
import { CharacterEditorScreen } from '../screens/CharacterEditorScreen';
import { CharacterScreen } from '../screens/CharacterScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { LinkEditorScreen } from '../screens/LinkEditorScreen';
import { LinksScreen } from '../screens/LinksScreen';
import { ListScreen } from '../screens/ListScreen';
import { QuoteEditorScreen } from '../screens/QuoteEditorScreen';
import { QuoteImageScreen } from '../screens/QuoteImageScreen';
import { QuoteScreen } from '../screens/QuoteScreen';
import { ReadingScreen } from '../screens/ReadingScreen';
import { ResultsScreen } from '../screens/SearchScreen';
import { SeriesScreen } from '../screens/SeriesScreen';
import { TagsScreen } from '../screens/TagsScreen';
import { TrashScreen } from '../screens/TrashScreen';
import type { StackRoutes } from '../types/routes';
import { screenLayout } from './screenLayout';
import { Tabs } from './Tabs';

const { Navigator, Group, Screen } = createStackNavigator<StackRoutes>();

const PAGE: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
  // A detached list measures as having no height, and then mounts all its rows.
  detachPreviousScreen: false,
};
/** Full height, so that the keyboard and the safe area measure as they do on a page. */
const EDITOR: StackNavigationOptions = {
  presentation: 'modal',
  animation: 'slide_from_bottom',
};
/** On iOS, no animation at all would also turn swiping back off. */
const STILL: StackNavigationOptions = {
  animation: Platform.OS === 'ios' ? 'fade' : 'none',
};

export function Routes() {
  const { dark, colors } = useTheme();
  const motion = useReducedMotion() ? STILL : undefined;
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.canvas },
    }),
    [dark, colors],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Navigator
        screenOptions={{ ...PAGE, ...motion }}
        screenLayout={screenLayout}
      >
        <Screen name="Tabs" component={Tabs} />
        <Screen name="Quote" component={QuoteScreen} />
        <Screen name="Book" component={BookScreen} />
        <Screen name="Series" component={SeriesScreen} />
        <Screen name="Character" component={CharacterScreen} />
        <Screen name="List" component={ListScreen} />
        <Screen name="QuoteImage" component={QuoteImageScreen} />
        <Screen name="Results" component={ResultsScreen} />
        <Screen name="Reading" component={ReadingScreen} />
        <Screen name="Tags" component={TagsScreen} />
        <Screen name="Links" component={LinksScreen} />
        <Screen name="Import" component={ImportScreen} />
        <Screen name="Trash" component={TrashScreen} />
        <Screen name="About" component={AboutScreen} />
        <Group screenOptions={{ ...EDITOR, ...motion }}>
          <Screen name="QuoteEditor" component={QuoteEditorScreen} />
          <Screen name="BookEditor" component={BookEditorScreen} />
          <Screen name="CharacterEditor" component={CharacterEditorScreen} />
          <Screen name="LinkEditor" component={LinkEditorScreen} />
        </Group>
      </Navigator>
    </NavigationContainer>
  );
}
