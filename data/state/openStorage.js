import {NewerFormatError} from '../storage/migrations.js';
import {loadPlace} from './placeSlice.js';
import {loadSettings, selectLanguage} from './settingsSlice.js';
import {storageChanged} from './storageSlice.js';
import {loadWeek} from './studyActions.js';

const failedWeeks = state =>
  Object.entries(state.study)
    .filter(([, week]) => week.status === 'failed')
    .map(([scope]) => scope.split('/'))
    .map(([language, id]) => ({language, id}));

/** Reads what the first screen needs. Run again, it retries whatever could not be read. */
export const openStorage =
  () =>
  async (dispatch, getState, {records, editionFor, today}) => {
    let status = 'ready';
    if (getState().storage.status !== 'ready') {
      try {
        await records.open();
        await Promise.all([dispatch(loadSettings()), dispatch(loadPlace())]);
      } catch (error) {
        status = error instanceof NewerFormatError ? 'newer' : 'unreadable';
      }
    }
    const thisWeek = editionFor(selectLanguage(getState())).dayOn(
      today(),
    )?.week;
    const weeks = [thisWeek, ...failedWeeks(getState())].filter(Boolean);
    await Promise.all(weeks.map(week => dispatch(loadWeek(week))));
    dispatch(storageChanged({status}));
  };

/** The most serious thing wrong with storage: 'newer', 'unreadable', 'unsaved', 'damaged' or null. */
export function selectStorageProblem(state) {
  const {status, unsaved, foundDamage} = state.storage;
  if (status === 'newer') {
    return 'newer';
  }
  if (status === 'unreadable' || failedWeeks(state).length > 0) {
    return 'unreadable';
  }
  if (Object.values(unsaved).includes('failed')) {
    return 'unsaved';
  }
  return foundDamage ? 'damaged' : null;
}
