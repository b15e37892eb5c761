import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {dateOf} from '../logic/calendar.js';
import {pickLanguage} from '../logic/language/languages.js';
import {openCatalog} from './lessons/catalog.js';
import {createNarrator} from './media/narration/narrator.js';
import {openStorage} from './state/openStorage.js';
import {placeSlice} from './state/placeSlice.js';
import {playbackSlice} from './state/playbackSlice.js';
import {deviceLanguageFound, settingsSlice} from './state/settingsSlice.js';
import {storageChanged, storageSlice} from './state/storageSlice.js';
import {studySlice} from './state/studySlice.js';
import {createPendingEdits} from './storage/pendingEdits.js';
import {createRecordStore} from './storage/recordStore.js';
import {isStudyKey} from './storage/studyRecords.js';

/**
 * Everything of the app that lives without a screen, built on the services that an entry point
 * hands in (docs/architecture.md lists them). Thunks get it as their third argument.
 */
export function createRuntime(services) {
  const runtime = {
    ...services,
    today: () => dateOf(services.now()),
    editionFor: openCatalog(services.lessons),
    pendingEdits: createPendingEdits(),
    /** When the reader last typed, in milliseconds. */
    typing: {lastAt: 0},
    records: createRecordStore(services.storage, {
      onUnsaved: unsaved => store.dispatch(storageChanged({unsaved})),
      onDamaged: key =>
        isStudyKey(key) && store.dispatch(storageChanged({foundDamage: true})),
    }),
  };
  const store = configureStore({
    reducer: combineSlices(
      placeSlice,
      playbackSlice,
      settingsSlice,
      storageSlice,
      studySlice,
    ),
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: runtime},
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  runtime.store = store;
  store.dispatch(
    deviceLanguageFound(pickLanguage(services.preferredLanguages())),
  );
  runtime.opened = store.dispatch(openStorage());
  runtime.narrator = services.audio ? createNarrator(runtime) : null;
  return runtime;
}
