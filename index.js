import 'react-native-gesture-handler';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App.jsx';
import {mediaHost, name} from './app.json';
import lessons from './data/lessons/built/lessons.json';
import {createListClient} from './data/media/videos/listClient.js';
import {createRuntime} from './data/runtime.js';
import {createPhoneAudio} from './device/audio/phoneAudio.js';
import {phoneServices} from './device/phoneServices.js';
import {phoneVideos} from './device/videos/phoneVideos.js';
import {readMediaHost} from './logic/mediaHost.js';
import {version} from './package.json';

const host = readMediaHost(mediaHost);

const runtime = createRuntime({
  ...phoneServices,
  audio: createPhoneAudio(host),
  videos: host && {...phoneVideos, getVideoList: createListClient(host)},
  lessons,
  version,
});

AppRegistry.registerComponent(name, () => () => createElement(App, {runtime}));
