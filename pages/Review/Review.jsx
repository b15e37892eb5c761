import {Keyboard} from 'react-native';
import {IncrementalList} from '../../components/layout/IncrementalList.jsx';
import {PagerHeader} from '../../components/layout/PagerHeader.jsx';
import {useScroller} from '../../components/layout/scroller.js';
import {ScrollPage} from '../../components/layout/ScrollPage.jsx';
import {useEdition, useLoadedWeek, usePhrases} from '../../data/hooks.js';
import {VerseSheetHost} from '../lesson/VerseSheet.jsx';
import {KeepAwake} from '../shell/KeepAwake.jsx';
import {Screen} from '../shell/Screen.jsx';
import {MissingLesson} from '../shell/ScreenGuard.jsx';
import {ClassNotes} from './ClassNotes.jsx';
import {DayReview} from './DayReview.jsx';
import {WeekSummary} from './WeekSummary.jsx';

const INITIAL_DAY_COUNT = 2;

function WeekReview({week, navigation}) {
  const {t, dateRange} = usePhrases();
  useLoadedWeek(week);

  function arrow(step, phrase) {
    const other = week.quarter.weeks[week.index - 1 + step];
    return {
      label: t(phrase),
      disabled: !other,
      onPress() {
        Keyboard.dismiss();
        navigation.setParams({weekId: other.id});
      },
    };
  }

  return (
    <Screen testID="review" title={t('review.title')} isInner>
      <KeepAwake />
      <VerseSheetHost week={week}>
        <ScrollPage testID="review.scroll" scroller={useScroller()}>
          <PagerHeader
            testID="review.header"
            eyebrow={`${t('common.week', {index: week.index})} · ${dateRange(week.startDate, week.endDate)}`}
            title={week.title}
            previous={arrow(-1, 'review.previousWeek')}
            next={arrow(1, 'review.nextWeek')}
          />
          <WeekSummary week={week} />
          <ClassNotes week={week} />
          <IncrementalList resetKey={week.id} initialCount={INITIAL_DAY_COUNT}>
            {week.days.map(day => (
              <DayReview key={day.weekday} day={day} />
            ))}
          </IncrementalList>
        </ScrollPage>
      </VerseSheetHost>
    </Screen>
  );
}

/** One week's study on one page, to lead a class from. Its param is `weekId`. */
export function Review({route, navigation}) {
  const week = useEdition().week(route.params.weekId);
  return week ? (
    <WeekReview week={week} navigation={navigation} />
  ) : (
    <MissingLesson />
  );
}
