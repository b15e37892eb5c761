import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Glyph} from '../../components/text/Glyph.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {useRuntime} from '../../data/hooks.js';
import {clockTime} from '../../logic/clockTime.js';
import {RADIUS, SPACE} from '../../styles/metrics.js';
import {PALETTES} from '../../styles/palettes.js';
import {themedStyles} from '../../styles/theme.js';

/** A video's picture and length. A picture that fails leaves a placeholder. */
export function Thumbnail({video, hasPlayMark, style, testID}) {
  const styles = useStyles();
  const {imageSource} = useRuntime().videos;
  const [failedUrl, setFailedUrl] = useState(null);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {failedUrl === video.thumbnailUrl ? (
        <View
          testID={`${testID}.placeholder`}
          style={[styles.centre, styles.aboveBadge]}>
          {!hasPlayMark && <Glyph name="play-box-multiple-outline" />}
        </View>
      ) : (
        <Image
          testID={`${testID}.picture`}
          source={imageSource(video.thumbnailUrl)}
          resizeMethod="resize"
          onError={() => setFailedUrl(video.thumbnailUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {hasPlayMark && (
        <View style={styles.centre}>
          <View style={styles.playMark}>
            <Glyph name="play" tone="onAccent" size={32} />
          </View>
        </View>
      )}
      {video.durationSec > 0 && (
        <View style={styles.badge}>
          <Typeset
            variant="eyebrow"
            maxFontSizeMultiplier={1.4}
            style={styles.time}>
            {clockTime(video.durationSec)}
          </Typeset>
        </View>
      )}
    </View>
  );
}

const CENTRED = {alignItems: 'center', justifyContent: 'center'};

const useStyles = themedStyles(palette => ({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: palette.well,
  },
  centre: {position: 'absolute', inset: 0, ...CENTRED},
  aboveBadge: {paddingBottom: SPACE.md},
  playMark: {
    ...CENTRED,
    width: 56,
    height: 56,
    borderRadius: 28,
    backgroundColor: palette.accent,
    boxShadow: `0 2px 8px ${PALETTES.dark.shadow}`,
  },
  // The badge lies on a picture, so it is dark in both themes.
  badge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    paddingHorizontal: 6,
    borderRadius: SPACE.xs,
    backgroundColor: PALETTES.dark.page,
  },
  time: {color: PALETTES.dark.ink, letterSpacing: 0},
}));
