import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/layout/Banner.jsx';
import {useScroller} from '../../components/layout/scroller.js';
import {ScrollPage} from '../../components/layout/ScrollPage.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {useEdition, usePhrases, useRuntime} from '../../data/hooks.js';
import {SPACE} from '../../styles/metrics.js';
import {ClassBanner} from '../lesson/ClassBanner.jsx';
import {QuarterCredits} from '../lesson/QuarterCredits.jsx';
import {Screen} from '../shell/Screen.jsx';
import {WeekCard} from './WeekCard.jsx';

export function Overview() {
  const {t, dateLabel} = usePhrases();
  const date = useRuntime().today();
  const edition = useEdition();
  const quarter = edition.quarterFor(date);
  const currentWeek = edition.dayOn(date)?.week;

  return (
    <Screen testID="overview" title={t('overview.title')}>
      <ScrollPage testID="overview.scroll" scroller={useScroller()}>
        {!currentWeek && (
          <>
            <ClassBanner />
            <Banner
              testID="overview.notice"
              icon="calendar-alert"
              title={t('overview.notCurrent')}
              detail={
                date > quarter.endDate
                  ? t('overview.over')
                  : t('overview.upcoming', {
                      date: dateLabel(quarter.startDate, 'short'),
                    })
              }
            />
          </>
        )}
        <View style={styles.words}>
          <Typeset variant="eyebrow" tone="link">
            {quarter.humanDate}
          </Typeset>
          <Typeset variant="display" role="heading">
            {quarter.title}
          </Typeset>
        </View>
        {quarter.weeks.map(week => (
          <WeekCard
            key={week.id}
            week={week}
            isCurrent={week === currentWeek}
          />
        ))}
        <View style={styles.words}>
          <QuarterCredits quarter={quarter} />
        </View>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({words: {padding: SPACE.xs}});
