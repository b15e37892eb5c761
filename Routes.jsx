import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useEdition, useRuntime} from './data/hooks.js';
import {DayReader} from './pages/DayReader/DayReader.jsx';
import {MyAnswers} from './pages/MyAnswers/MyAnswers.jsx';
import {Overview} from './pages/Overview/Overview.jsx';
import {Review} from './pages/Review/Review.jsx';
import {Settings} from './pages/Settings/Settings.jsx';
import {homeRoute} from './pages/shell/moves.js';
import {ScreenGuard} from './pages/shell/ScreenGuard.jsx';
import {SideMenuHost} from './pages/shell/SideMenu.jsx';
import {useAppLifecycle} from './pages/shell/useAppLifecycle.js';
import {VideoPlayer} from './pages/Videos/VideoPlayer.jsx';
import {Videos} from './pages/Videos/Videos.jsx';
import {usePalette, useScheme} from './styles/theme.js';

const Stack = createStackNavigator();

const AT_ONCE = {animation: 'none'};

const guardScreen = ({children}) => <ScreenGuard>{children}</ScreenGuard>;

function Screens() {
  useAppLifecycle();
  const options = {
    headerShown: false,
    cardStyle: {flex: 1},
    ...(useReducedMotion() && AT_ONCE),
  };
  // With Metro's inline requires, getComponent defers loading a screen's modules until it opens.
  return (
    <Stack.Navigator screenOptions={options} screenLayout={guardScreen}>
      <Stack.Group screenOptions={AT_ONCE}>
        <Stack.Screen name="dayReader" getComponent={() => DayReader} />
        <Stack.Screen name="overview" getComponent={() => Overview} />
        <Stack.Screen name="myAnswers" getComponent={() => MyAnswers} />
        <Stack.Screen name="settings" getComponent={() => Settings} />
      </Stack.Group>
      <Stack.Screen name="review" getComponent={() => Review} />
      <Stack.Screen name="videos" getComponent={() => Videos} />
      <Stack.Screen name="videoPlayer" getComponent={() => VideoPlayer} />
    </Stack.Navigator>
  );
}

export function Routes() {
  const {today} = useRuntime();
  const edition = useEdition();
  const [launch] = useState(() => ({routes: [homeRoute(edition, today())]}));
  const dark = useScheme() === 'dark';
  const {page} = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {...DefaultTheme.colors, background: page},
    }),
    [dark, page],
  );
  return (
    <NavigationContainer
      initialState={launch}
      theme={theme}
      documentTitle={{enabled: false}}>
      <SideMenuHost>
        <Screens />
      </SideMenuHost>
    </NavigationContainer>
  );
}
