import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {Keyboard} from 'react-native';
import {useScroller} from '../../components/layout/scroller.js';
import {useEdition, useLoadedWeek, useRuntime} from '../../data/hooks.js';
import {shiftDate} from '../../logic/calendar.js';
import {sectionsOf} from '../../logic/sections.js';
import {createSelection} from './selection/selection.js';
import {useReadingPlace} from './useReadingPlace.js';

export function useDayReader(day, target) {
  const navigation = useNavigation();
  const edition = useEdition();
  const scroller = useScroller();
  const sections = useMemo(() => sectionsOf(day.blocks), [day]);
  const place = useReadingPlace({day, sections, scroller, target});
  const [selection] = useState(() => createSelection(scroller));
  useLoadedWeek(day.week);
  useEffect(() => selection.clear, [day, selection]);

  function arrow(days) {
    const other = edition.dayOn(shiftDate(day.date, days), day.week.quarter);
    return {
      disabled: !other,
      onPress() {
        Keyboard.dismiss();
        navigation.setParams({dayId: other.id});
      },
    };
  }

  return {
    scroller,
    sections,
    place,
    selection,
    isToday: day.date === useRuntime().today(),
    previous: arrow(-1),
    next: arrow(1),
    /** `index` is 0 for the header; the day's sections start at 1. */
    handleSectionLayout(index, event) {
      if (place.measure(index, event.nativeEvent.layout)) {
        selection.clear();
      }
    },
  };
}
