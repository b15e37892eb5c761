import {ActivityIndicator, ScrollView, View} from 'react-native';
import {SPACE} from '../../styles/metrics.js';
import {themedStyles, usePalette} from '../../styles/theme.js';
import {LabelButton} from '../buttons/LabelButton.jsx';
import {Glyph} from '../text/Glyph.jsx';
import {Typeset} from '../text/Typeset.jsx';

/** A screen's empty or error state. `action` holds the props of the button that leads on. */
export function StateMessage({icon, title, detail, action, testID}) {
  const styles = useStyles();
  return (
    <ScrollView testID={testID} contentContainerStyle={styles.centre}>
      <View style={styles.disc}>
        <Glyph name={icon} size={44} />
      </View>
      <Typeset variant="headline" role="heading" style={styles.text}>
        {title}
      </Typeset>
      {detail && (
        <Typeset tone="softInk" style={styles.text}>
          {detail}
        </Typeset>
      )}
      {action && (
        <LabelButton look="primary" style={styles.action} {...action} />
      )}
    </ScrollView>
  );
}

/** A screen's loading state. */
export function Waiting({label, testID}) {
  return (
    <View testID={testID} style={useStyles().centre}>
      <ActivityIndicator
        size="large"
        aria-label={label}
        color={usePalette().accent}
      />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.xxl,
  },
  disc: {
    width: 96,
    height: 96,
    marginBottom: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 48,
    backgroundColor: palette.card,
  },
  text: {maxWidth: 420, textAlign: 'center'},
  action: {marginTop: SPACE.sm},
}));
