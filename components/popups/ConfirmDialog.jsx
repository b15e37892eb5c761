import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACE} from '../../styles/metrics.js';
import {LabelButton} from '../buttons/LabelButton.jsx';
import {Card} from '../layout/Card.jsx';
import {Typeset} from '../text/Typeset.jsx';
import {Overlay} from './Overlay.jsx';

/** Asks before something is destroyed. `cancel` and `confirm` are each `{label, onPress}`. */
export function ConfirmDialog({
  title,
  message,
  cancel,
  confirm,
  testID,
  children,
}) {
  return (
    <Overlay
      label={title}
      onClose={cancel.onPress}
      style={styles.centre}
      testID={testID}>
      <Card testID={testID} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.words}>
          <Typeset variant="headline" role="heading">
            {title}
          </Typeset>
          {children}
          <Typeset tone="softInk">{message}</Typeset>
        </ScrollView>
        <View style={styles.buttons}>
          <LabelButton
            testID={`${testID}.cancel`}
            style={styles.button}
            {...cancel}
          />
          {confirm && (
            <LabelButton
              look="danger"
              testID={`${testID}.confirm`}
              style={styles.button}
              {...confirm}
            />
          )}
        </View>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: {alignItems: 'center', justifyContent: 'center', padding: SPACE.xl},
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '90%',
    gap: SPACE.xl,
    padding: SPACE.xl,
  },
  words: {gap: SPACE.md},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  button: {flexGrow: 1},
});
