import BottomSheet, {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useCallback, useRef} from 'react';
import {View} from 'react-native';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {COLUMN, RADIUS, SPACE} from '../../styles/metrics.js';
import {themedStyles} from '../../styles/theme.js';
import {RoundButton} from '../buttons/RoundButton.jsx';
import {Typeset} from '../text/Typeset.jsx';
import {Overlay} from './Overlay.jsx';

const SLIDE = {duration: 220, easing: Easing.out(Easing.cubic)};
export const MAX_HEIGHT_RATIO = 0.8;

/** A titled bottom sheet, as tall as its list needs. Other props go to the list. */
export function ListSheet({
  title,
  subtitle,
  closeLabel,
  onClosed,
  testID,
  ...list
}) {
  const styles = useStyles();
  const {width, height} = useSafeAreaFrame();
  const {bottom} = useSafeAreaInsets();
  const sheet = useRef(null);
  const index = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({opacity: index.get() + 1}));
  const close = useCallback(() => sheet.current.forceClose(), []);

  const renderHeader = useCallback(
    () => (
      <View testID={`${testID}.header`} style={styles.header}>
        <View style={styles.grip} />
        <View style={styles.titles}>
          <Typeset
            variant="headline"
            role="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={1.4}>
            {title}
          </Typeset>
          <Typeset variant="detail" tone="softInk">
            {subtitle}
          </Typeset>
        </View>
        <RoundButton
          icon="close"
          look="ink"
          label={closeLabel}
          onPress={close}
        />
      </View>
    ),
    [close, closeLabel, styles, subtitle, testID, title],
  );

  return (
    <Overlay label={title} onClose={close} scrimStyle={fade} testID={testID}>
      <View testID={testID} style={styles.stage}>
        <BottomSheet
          ref={sheet}
          enablePanDownToClose
          overDragResistanceFactor={0}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={index}
          animationConfigs={SLIDE}
          maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
          backgroundComponent={null}
          handleComponent={renderHeader}
          onClose={onClosed}
          style={[
            styles.sheet,
            {marginHorizontal: Math.max(0, width - COLUMN.maxWidth) / 2},
          ]}>
          <BottomSheetFlatList
            testID={`${testID}.list`}
            tabIndex={0}
            maxToRenderPerBatch={3}
            windowSize={5}
            contentContainerStyle={{
              paddingHorizontal: SPACE.xl,
              paddingBottom: bottom + SPACE.xl,
            }}
            {...list}
          />
        </BottomSheet>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(palette => ({
  stage: {flex: 1, pointerEvents: 'box-none'},
  sheet: {
    borderTopLeftRadius: RADIUS * 2,
    borderTopRightRadius: RADIUS * 2,
    backgroundColor: palette.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACE.xl,
    paddingBottom: SPACE.md,
    paddingLeft: SPACE.xl,
    paddingRight: SPACE.sm,
  },
  grip: {
    position: 'absolute',
    top: SPACE.sm,
    left: '50%',
    width: 40,
    height: 4,
    marginLeft: -20,
    borderRadius: 2,
    backgroundColor: palette.line,
  },
  titles: {flex: 1},
}));
