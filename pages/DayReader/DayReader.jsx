import {StyleSheet, View} from 'react-native';
import {LabelButton} from '../../components/buttons/LabelButton.jsx';
import {Banner} from '../../components/layout/Banner.jsx';
import {PagerHeader} from '../../components/layout/PagerHeader.jsx';
import {useEdition, usePhrases} from '../../data/hooks.js';
import {FRIDAY} from '../../logic/calendar.js';
import {SPACE, TOUCH_TARGET} from '../../styles/metrics.js';
import {ClassBanner} from '../lesson/ClassBanner.jsx';
import {VerseSheetHost} from '../lesson/VerseSheet.jsx';
import {KeepAwake} from '../shell/KeepAwake.jsx';
import {useMoves} from '../shell/moves.js';
import {Screen} from '../shell/Screen.jsx';
import {MissingLesson} from '../shell/ScreenGuard.jsx';
import {ReadingArea} from './ReadingArea.jsx';
import {Sections} from './Sections.jsx';
import {useDayReader} from './useDayReader.js';

function Reader({day, target, from}) {
  const {t, dateLabel} = usePhrases();
  const {open, back} = useMoves();
  const {sections, handleSectionLayout, isToday, previous, next, ...area} =
    useDayReader(day, target);
  const weekId = day.week.id;

  return (
    <Screen
      testID="dayReader"
      fill="card"
      day={day}
      title={t('common.week', {index: day.week.index})}
      trailing={
        <LabelButton
          testID="dayReader.videos"
          look="raised"
          icon="play-box-multiple-outline"
          label={t('videos.title')}
          onPress={() => open('videos', {weekId})}
          style={styles.pill}
        />
      }>
      <KeepAwake />
      {from && (
        <LabelButton
          icon="arrow-left"
          label={t(`dayReader.backTo.${from}`)}
          onPress={back}
          style={styles.strip}
        />
      )}
      <VerseSheetHost week={day.week}>
        <ReadingArea day={day} {...area}>
          <View
            onLayout={event => handleSectionLayout(0, event)}
            style={styles.header}>
            {isToday && <ClassBanner />}
            <PagerHeader
              testID="dayReader.header"
              eyebrow={dateLabel(day.date, 'full')}
              title={day.title}
              previous={{label: t('dayReader.previousDay'), ...previous}}
              next={{label: t('dayReader.nextDay'), ...next}}
            />
          </View>
          <Sections
            day={day}
            sections={sections}
            hasPendingScroll={area.place.hasPendingScroll()}
            onSectionLayout={handleSectionLayout}
          />
          {day.weekday === FRIDAY && (
            <Banner
              icon="account-group-outline"
              title={t('review.title')}
              detail={t('dayReader.reviewDetail')}
              onPress={() => open('review', {weekId})}
              style={styles.review}
            />
          )}
        </ReadingArea>
      </VerseSheetHost>
    </Screen>
  );
}

/** Its params are `dayId` and, when a list led here, the `target` spot and the screen it came `from`. */
export function DayReader({route: {params}}) {
  const day = useEdition().day(params.dayId);
  return day ? (
    <Reader day={day} target={params.target} from={params.from} />
  ) : (
    <MissingLesson />
  );
}

const styles = StyleSheet.create({
  pill: {borderRadius: TOUCH_TARGET / 2},
  strip: {borderRadius: 0},
  header: {gap: SPACE.md, paddingTop: SPACE.md},
  review: {marginTop: SPACE.xl},
});
