import {useContext, useState} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {RoundButton} from '../../components/buttons/RoundButton.jsx';
import {RangeSlider} from '../../components/inputs/RangeSlider.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {GlyphRow} from '../../components/text/GlyphRow.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {usePhrases} from '../../data/hooks.js';
import {chooseSettings} from '../../data/state/settingsSlice.js';
import {clampTextSize, TEXT_SIZE} from '../../logic/textSize.js';
import {GUTTER, RADIUS, SPACE} from '../../styles/metrics.js';
import {themedStyles} from '../../styles/theme.js';
import {TextSizeContext} from '../../styles/typography.js';

export function TextSizeCard() {
  const styles = useStyles();
  const {t} = usePhrases();
  const dispatch = useDispatch();
  const storedSize = useContext(TextSizeContext);
  const [draggedSize, setDraggedSize] = useState(null);
  const size = draggedSize ?? storedSize;
  const points = t('settings.points', {size});

  const choose = chosen =>
    dispatch(chooseSettings({textSizePt: clampTextSize(chosen)}));

  return (
    <Card>
      <GlyphRow
        icon="format-size"
        label={t('settings.textSize')}
        role="heading">
        <Typeset
          variant="label"
          tone="softInk"
          testID="settings.textSize.value">
          {points}
        </Typeset>
      </GlyphRow>
      <View style={styles.controls}>
        <RoundButton
          icon="format-font-size-decrease"
          look="ink"
          size={20}
          label={t('settings.smaller')}
          disabled={size === TEXT_SIZE.min}
          onPress={() => choose(size - 1)}
        />
        <View style={styles.slider}>
          <RangeSlider
            testID="settings.textSize.slider"
            label={t('settings.textSize')}
            min={TEXT_SIZE.min}
            max={TEXT_SIZE.max}
            value={storedSize}
            valueText={points}
            onDrag={setDraggedSize}
            onChange={choose}
          />
        </View>
        <RoundButton
          icon="format-font-size-increase"
          look="ink"
          size={28}
          label={t('settings.larger')}
          disabled={size === TEXT_SIZE.max}
          onPress={() => choose(size + 1)}
        />
      </View>
      <View style={styles.preview}>
        <TextSizeContext value={size}>
          <Typeset variant="reading" testID="settings.textSize.preview">
            {t('settings.sample')}
          </Typeset>
        </TextSizeContext>
      </View>
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACE.md,
  },
  slider: {flex: 1},
  preview: {
    padding: GUTTER,
    borderRadius: RADIUS,
    backgroundColor: palette.well,
  },
}));
