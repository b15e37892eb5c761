import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useMemo} from 'react';
import {useEdition, useRuntime} from '../../data/hooks.js';

/** Today's reading or, outside the quarter, the overview. */
export function homeRoute(edition, date) {
  const day = edition.dayOn(date);
  return day
    ? {name: 'dayReader', params: {dayId: day.id}}
    : {name: 'overview'};
}

/** The ways to move between screens. Each screen is in the stack at most once, so they never pile up. */
export function useMoves() {
  const navigation = useContext(NavigationContainerRefContext);
  const {today} = useRuntime();
  const edition = useEdition();

  return useMemo(() => {
    const stack = () => navigation.getRootState().routes;
    const show = routes => navigation.reset({index: routes.length - 1, routes});
    const reading = () => stack().find(route => route.name === 'dayReader');
    const home = () => show([homeRoute(edition, today())]);
    return {
      home,
      current: () => stack().at(-1),
      /** The reading that was left open, if any. */
      reading,
      resume: () => show([reading()]),
      back: () => (stack().length > 1 ? navigation.goBack() : home()),
      open: (name, params) =>
        show([...stack().filter(route => route.name !== name), {name, params}]),
      /** A screen of the side menu; Back leads from it to the reading. */
      switchTo: name => show([reading(), {name}].filter(Boolean)),
    };
  }, [edition, navigation, today]);
}
