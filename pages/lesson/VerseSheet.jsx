import {createContext, memo, useCallback, useMemo, useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {
  ListSheet,
  MAX_HEIGHT_RATIO,
} from '../../components/popups/ListSheet.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {useEdition, usePhrases} from '../../data/hooks.js';
import {verseRows} from '../../logic/verseRows.js';
import {countVisibleItems} from '../../logic/visibleItems.js';
import {SPACE} from '../../styles/metrics.js';
import {useTextViewport} from './useTextViewport.js';

/** A function that opens a reference of the week on screen, given its id. */
export const OpenVersesContext = createContext(null);

const VerseRow = memo(({row}) => {
  const {t} = usePhrases();
  const edition = useEdition();
  if (!row.verse) {
    return (
      <Typeset
        variant="label"
        tone="link"
        role="heading"
        style={styles.caption}>
        {row.caption ?? t('verseSheet.chapter', {number: row.chapterStart})}
      </Typeset>
    );
  }
  return (
    <Typeset variant="reading" style={styles.verse}>
      <Typeset variant="verseNumber" tone="link">
        {row.verse}
      </Typeset>
      {` ${edition.verseText(row)}`}
    </Typeset>
  );
});

const renderRow = ({item}) => <VerseRow row={item} />;

function VerseSheet({reference, onClosed}) {
  const rows = useMemo(() => verseRows(reference), [reference]);
  const edition = useEdition();
  const viewport = useTextViewport();
  const visibleCount = countVisibleItems(
    rows,
    {...viewport, height: viewport.height * MAX_HEIGHT_RATIO},
    row => ({text: row.verse ? edition.verseText(row) : ''}),
  );
  return (
    <ListSheet
      testID="verseSheet"
      title={reference.label}
      subtitle={edition.bible.name}
      closeLabel={usePhrases().t('common.close')}
      onClosed={onClosed}
      data={rows}
      initialNumToRender={visibleCount}
      renderItem={renderRow}
    />
  );
}

/** Lets the references inside it open the Verse Sheet, without rendering them again. */
export function VerseSheetHost({week, children}) {
  const [reference, setReference] = useState(null);
  const open = useCallback(
    refId => {
      Keyboard.dismiss();
      setReference(week.reference(refId));
    },
    [week],
  );
  return (
    <OpenVersesContext value={open}>
      {children}
      {reference && (
        <VerseSheet reference={reference} onClosed={() => setReference(null)} />
      )}
    </OpenVersesContext>
  );
}

const styles = StyleSheet.create({
  caption: {paddingTop: SPACE.sm, paddingBottom: SPACE.xs},
  verse: {paddingBottom: SPACE.sm},
});
