import {useCallback, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {useContentInsets} from '../../components/layout/ScrollPage.jsx';
import {StateMessage, Waiting} from '../../components/layout/StateMessage.jsx';
import {ConfirmDialog} from '../../components/popups/ConfirmDialog.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {usePhrases} from '../../data/hooks.js';
import {deleteEntry} from '../../data/state/studyActions.js';
import {COLUMN, GUTTER} from '../../styles/metrics.js';
import {useMoves} from '../shell/moves.js';
import {Screen} from '../shell/Screen.jsx';
import {EntryCard} from './EntryCard.jsx';
import {useMyAnswers} from './useMyAnswers.js';
import {WeekHeading} from './WeekHeading.jsx';

function DeleteDialog({entry, onClose}) {
  const {t} = usePhrases();
  const dispatch = useDispatch();
  function confirm() {
    dispatch(deleteEntry(entry));
    onClose();
  }
  return (
    <ConfirmDialog
      testID="myAnswers.deleteDialog"
      title={t(`myAnswers.deleteTitle.${entry.kind}`)}
      message={t('myAnswers.deleteMessage')}
      cancel={{label: t('common.cancel'), onPress: onClose}}
      confirm={{label: t('common.delete'), onPress: confirm}}>
      <Typeset numberOfLines={3}>{entry.text}</Typeset>
    </ConfirmDialog>
  );
}

export function MyAnswers() {
  const {t} = usePhrases();
  const {home} = useMoves();
  const insets = useContentInsets();
  const {rows, isEmpty, isLoading, loadMore} = useMyAnswers();
  const [doomed, setDoomed] = useState(null);

  const renderRow = useCallback(
    ({item}) => (
      <View style={styles.row}>
        {item.type === 'week' ? (
          <WeekHeading heading={item} />
        ) : (
          <EntryCard
            entry={item.entry}
            week={item.week}
            block={item.block}
            onDelete={setDoomed}
          />
        )}
      </View>
    ),
    [],
  );

  return (
    <Screen testID="myAnswers" title={t('myAnswers.title')}>
      {isEmpty ? (
        <StateMessage
          testID="myAnswers.empty"
          icon="pencil-outline"
          title={t('myAnswers.empty')}
          detail={t('myAnswers.emptyDetail')}
          action={{label: t('myAnswers.startReading'), onPress: home}}
        />
      ) : (
        <FlatList
          testID="myAnswers.list"
          data={rows}
          renderItem={renderRow}
          initialNumToRender={6}
          windowSize={7}
          onEndReached={loadMore}
          contentContainerStyle={[styles.list, insets]}
          ListEmptyComponent={
            isLoading ? <Waiting label={t('common.loading')} /> : null
          }
        />
      )}
      {doomed && (
        <DeleteDialog entry={doomed} onClose={() => setDoomed(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 1, paddingTop: 6},
  row: {...COLUMN, paddingHorizontal: GUTTER},
});
