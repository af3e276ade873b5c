// Hermes has no crypto, Intl.PluralRules or TextDecoder, so these three come first.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import './src/services/textDecoder';
import 'react-native-gesture-handler';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name, shareServerUrl } from './app.json';
import { createPhonePlatform } from './src/services/native/phonePlatform';

const platform = createPhonePlatform(shareServerUrl);

function Root() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(name, () => Root);
