import {useContext, useEffect, useState} from 'react';
import {Keyboard, KeyboardAvoidingView, StyleSheet} from 'react-native';
import {RoundButton} from '../../components/buttons/RoundButton.jsx';
import {TopBar} from '../../components/layout/TopBar.jsx';
import {usePhrases} from '../../data/hooks.js';
import {useFills} from '../../styles/theme.js';
import {NarrationDock} from '../narration/NarrationDock.jsx';
import {useMoves} from './moves.js';
import {OpenMenuContext} from './SideMenu.jsx';
import {StorageNotice} from './StorageNotice.jsx';

function HiddenByKeyboard({children}) {
  const [isHidden, setHidden] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setHidden(true)),
      Keyboard.addListener('keyboardDidHide', () => setHidden(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isHidden ? null : children;
}

/**
 * What every screen has around its content. `isInner` puts Back in place of Menu, and `day` is the
 * day whose narration the screen offers.
 */
export function Screen({
  title,
  isInner,
  trailing,
  day,
  fill = 'page',
  testID,
  children,
}) {
  const {t} = usePhrases();
  const openMenu = useContext(OpenMenuContext);
  const {back} = useMoves();
  const leading = isInner
    ? {icon: 'arrow-left', label: t('common.back'), onPress: back}
    : {icon: 'menu', label: t('menu.title'), onPress: openMenu};

  return (
    <KeyboardAvoidingView
      behavior="padding"
      testID={testID}
      style={[styles.screen, useFills()[fill]]}>
      <TopBar
        title={title}
        leading={<RoundButton look="ink" {...leading} />}
        trailing={trailing}
      />
      <StorageNotice />
      {children}
      <HiddenByKeyboard>
        <NarrationDock day={day} />
      </HiddenByKeyboard>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
