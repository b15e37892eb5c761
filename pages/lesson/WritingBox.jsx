import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GrowingField} from '../../components/inputs/GrowingField.jsx';
import {Glyph} from '../../components/text/Glyph.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {usePhrases} from '../../data/hooks.js';
import {COUNTER_FROM, ENTRY_LIMIT} from '../../logic/entries.js';
import {SPACE} from '../../styles/metrics.js';
import {useAutosave} from './useAutosave.js';

const STATUS_ICONS = {saved: 'check', failed: 'alert-circle-outline'};

const SaveStatus = memo(({status, testID}) => {
  const {t} = usePhrases();
  const tone = status === 'failed' ? 'danger' : 'softInk';
  return (
    <View style={styles.status}>
      {STATUS_ICONS[status] && (
        <Glyph name={STATUS_ICONS[status]} size={16} tone={tone} />
      )}
      {/* A blank line holds the place, so that the page does not jump at the first letter. */}
      <Typeset
        variant="detail"
        tone={tone}
        testID={testID}
        style={styles.statusText}>
        {status ? t(`writing.${status}`) : ' '}
      </Typeset>
    </View>
  );
});

function Counter({length, testID}) {
  const {t, numberLabel} = usePhrases();
  const count = `${numberLabel(length)} / ${numberLabel(ENTRY_LIMIT)}`;
  const isFull = length >= ENTRY_LIMIT;
  return (
    <Typeset
      variant="detail"
      tone={isFull ? 'danger' : 'softInk'}
      aria-live={isFull ? 'polite' : 'off'}
      testID={testID}>
      {isFull ? `${t('writing.limitReached')} · ${count}` : count}
    </Typeset>
  );
}

/** The autosaving box for an answer or for class notes; see useAutosave. */
export function WritingBox({subject, entry, save, testID, ...field}) {
  const {text, status, type, finish} = useAutosave({subject, entry, save});
  return (
    <>
      <GrowingField
        testID={`${testID}.input`}
        value={text}
        maxLength={ENTRY_LIMIT}
        onChangeText={type}
        onBlur={finish}
        {...field}
      />
      <View style={styles.footer}>
        <SaveStatus status={status} testID={`${testID}.status`} />
        {text.length >= COUNTER_FROM && (
          <Counter length={text.length} testID={`${testID}.counter`} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    marginVertical: -2,
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
  },
  statusText: {flexShrink: 1},
});
