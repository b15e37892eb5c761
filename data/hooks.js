import {createContext, useContext, useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {phrasebookFor} from '../logic/language/phrasebook.js';
import {loadWeek} from './state/studyActions.js';

export const RuntimeContext = createContext(null);
export const LanguageContext = createContext('en');

export const useRuntime = () => useContext(RuntimeContext);

export const useLanguage = () => useContext(LanguageContext);

/** `{t, dateLabel, dateRange, numberLabel}` in the reader's language. */
export const usePhrases = () => phrasebookFor(useLanguage());

/** The lessons and the Bible in the reader's language. */
export const useEdition = () => useRuntime().editionFor(useLanguage());

/** Reads a week's answers and highlights from storage, unless they are already in the store. */
export function useLoadedWeek(week) {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(loadWeek(week));
  }, [dispatch, week]);
}
