import {useEffect, useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useEdition, useRuntime} from '../../data/hooks.js';
import {loadWeek} from '../../data/state/studyActions.js';
import {scopeOf} from '../../data/state/studySlice.js';
import {listWrittenWeeks} from '../../data/storage/studyRecords.js';
import {writtenRows} from '../../logic/writtenRows.js';

// Weeks are read a few at a time as the list scrolls, so years of answers open as fast as a month's.
const WEEKS_AT_A_TIME = 2;

export function useMyAnswers() {
  const dispatch = useDispatch();
  const {records, today} = useRuntime();
  const edition = useEdition();
  const {language} = edition;
  const study = useSelector(state => state.study);
  const isOpen = useSelector(state => state.storage.status === 'ready');
  const [wanted, setWanted] = useState(WEEKS_AT_A_TIME);

  const list = useMemo(() => {
    const ids = isOpen ? listWrittenWeeks(records, language) : [];
    const weeks = ids
      .slice(0, wanted)
      .map(id => ({id, language, ...study[scopeOf(language, id)]}));
    const ready = weeks.filter(week => week.status === 'ready');
    return {
      rows: writtenRows(
        ready.map(week => ({...week, week: edition.week(week.id)})),
        edition.quarterFor(today()),
      ),
      unread: weeks.filter(week => !week.status),
      hasMore: ids.length > wanted,
      isEmpty: isOpen && ids.length === 0,
    };
  }, [edition, isOpen, language, records, study, today, wanted]);

  useEffect(() => {
    // One at a time and in order, so that rows only ever arrive at the end.
    if (list.unread.length > 0) {
      dispatch(loadWeek(list.unread[0]));
    }
  }, [dispatch, list]);

  return {
    rows: list.rows,
    isEmpty: list.isEmpty,
    isLoading: list.unread.length > 0,
    loadMore: () => list.hasMore && setWanted(wanted + WEEKS_AT_A_TIME),
  };
}
