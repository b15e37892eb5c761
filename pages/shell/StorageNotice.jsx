import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {RoundButton} from '../../components/buttons/RoundButton.jsx';
import {Banner} from '../../components/layout/Banner.jsx';
import {usePhrases} from '../../data/hooks.js';
import {
  openStorage,
  selectStorageProblem,
} from '../../data/state/openStorage.js';
import {storageChanged} from '../../data/state/storageSlice.js';
import {SPACE} from '../../styles/metrics.js';

const ACTIONS = {
  unreadable: {icon: 'refresh', phrase: 'common.retry', action: openStorage()},
  damaged: {
    icon: 'close',
    phrase: 'common.close',
    action: storageChanged({foundDamage: false}),
  },
};

export const StorageNotice = memo(() => {
  const {t} = usePhrases();
  const dispatch = useDispatch();
  const {left, right} = useSafeAreaInsets();
  const problem = useSelector(selectStorageProblem);
  if (!problem) {
    return null;
  }
  const button = ACTIONS[problem];
  return (
    <Banner
      role="alert"
      aria-live="polite"
      testID="storageNotice"
      icon="alert-circle-outline"
      tone="danger"
      title={t(`storage.${problem}.title`)}
      detail={t(`storage.${problem}.detail`)}
      style={[
        styles.strip,
        {paddingLeft: left + SPACE.xl, paddingRight: right + SPACE.md},
      ]}>
      {button && (
        <RoundButton
          icon={button.icon}
          label={t(button.phrase)}
          onPress={() => dispatch(button.action)}
        />
      )}
    </Banner>
  );
});

const styles = StyleSheet.create({strip: {borderRadius: 0}});
