import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {BackHandler} from 'react-native';
import {getLocales} from 'react-native-localize';

export const phoneServices = {
  storage: AsyncStorage,
  now: () => new Date(),
  preferredLanguages: () => getLocales().map(locale => locale.languageTag),
  keepAwake: awake => (awake ? activateKeepAwake() : deactivateKeepAwake()),
  onBackButton(handler) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handler();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
