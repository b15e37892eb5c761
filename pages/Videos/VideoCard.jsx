import {StyleSheet} from 'react-native';
import {BaseButton} from '../../components/buttons/BaseButton.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {usePhrases} from '../../data/hooks.js';
import {SPACE} from '../../styles/metrics.js';
import {Thumbnail} from './Thumbnail.jsx';

/** A video to tap: its picture beside its title or, when `isLarge`, above it. */
export function VideoCard({video, isLarge, onPress, testID}) {
  const {t} = usePhrases();
  const {title, durationSec} = video;
  // A screen reader would say "12:40" as a time of day.
  const count = Math.max(1, Math.round(durationSec / 60));
  const label =
    durationSec > 0 ? `${title}, ${t('videos.minutes', {count})}` : title;

  return (
    <BaseButton testID={testID} aria-label={label} onPress={onPress}>
      <Card style={[styles.card, !isLarge && styles.row]}>
        <Thumbnail
          testID={testID}
          video={video}
          hasPlayMark={isLarge}
          style={!isLarge && styles.smallPicture}
        />
        <Typeset
          variant="title"
          numberOfLines={5}
          style={isLarge ? styles.caption : styles.sideTitle}>
          {title}
        </Typeset>
      </Card>
    </BaseButton>
  );
}

const styles = StyleSheet.create({
  card: {padding: 10, gap: SPACE.md},
  row: {flexDirection: 'row', alignItems: 'center'},
  smallPicture: {width: '40%', maxWidth: 176},
  caption: {paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs},
  sideTitle: {flex: 1, fontSize: 16, lineHeight: 21},
});
