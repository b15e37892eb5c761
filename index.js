import 'react-native-gesture-handler';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App.jsx';
import {name} from './app.json';
import lessons from './data/lessons/built/lessons.json';
import {createRuntime} from './data/runtime.js';
import {phoneServices} from './device/phoneServices.js';
import {version} from './package.json';

const runtime = createRuntime({...phoneServices, lessons, version});

AppRegistry.registerComponent(name, () => () => createElement(App, {runtime}));
