import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider, useSelector} from 'react-redux';
import {LanguageContext, RuntimeContext} from './data/hooks.js';
import {
  selectLanguage,
  selectTextSize,
  selectTheme,
} from './data/state/settingsSlice.js';
import {Routes} from './Routes.jsx';
import {SchemeContext} from './styles/theme.js';
import {TextSizeContext} from './styles/typography.js';

function Preferences({children}) {
  const isOpening = useSelector(state => state.storage.status === 'opening');
  const language = useSelector(selectLanguage);
  const textSize = useSelector(selectTextSize);
  const theme = useSelector(selectTheme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  // Nothing is drawn until the settings are known, so no other language or theme flashes by.
  return isOpening ? null : (
    <SchemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <LanguageContext value={language}>
        <TextSizeContext value={textSize}>{children}</TextSizeContext>
      </LanguageContext>
    </SchemeContext>
  );
}

/** The whole app. An entry point makes `runtime` with createRuntime. */
export function App({runtime}) {
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <GestureHandlerRootView style={styles.fill}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <Preferences>
              <Routes />
            </Preferences>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
