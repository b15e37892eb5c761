import {useEffect, useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useEdition, useRuntime} from '../../data/hooks.js';
import {loadWeek} from '../../data/state/studyActions.js';
import {scopeOf} from '../../data/state/studySlice.js';
import {listWrittenWeeks} from '../../data/storage/studyRecords.js';
import {writtenRows} from '../../logic/writtenRows.js';

const ROWS_AT_A_TIME = 12;

/** The list's rows. Weeks are read only as it scrolls, so years of answers open as fast as a month's. */
export function useMyAnswers() {
  const dispatch = useDispatch();
  const {records, today} = useRuntime();
  const edition = useEdition();
  const {language} = edition;
  const study = useSelector(state => state.study);
  const isOpen = useSelector(state => state.storage.status === 'ready');
  const [wanted, setWanted] = useState(ROWS_AT_A_TIME);

  const {rows, unreadId, isEmpty} = useMemo(() => {
    const ids = listWrittenWeeks(records, language);
    const list = {rows: [], isEmpty: isOpen && ids.length === 0};
    for (const id of ids) {
      const stored = study[scopeOf(language, id)];
      if (list.rows.length >= wanted) {
        break;
      }
      if (!stored) {
        return {...list, unreadId: id};
      }
      list.rows.push(
        ...writtenRows(
          id,
          stored.entries ?? [],
          edition.week(id),
          edition.quarterFor(today()),
        ),
      );
    }
    return list;
  }, [edition, isOpen, language, records, study, today, wanted]);

  useEffect(() => {
    if (unreadId) {
      dispatch(loadWeek({language, id: unreadId}));
    }
  }, [dispatch, language, unreadId]);

  return {
    rows,
    isEmpty,
    isLoading: Boolean(unreadId),
    loadMore: () => setWanted(rows.length + ROWS_AT_A_TIME),
  };
}
