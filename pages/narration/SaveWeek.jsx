import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {LabelButton} from '../../components/buttons/LabelButton.jsx';
import {RoundButton} from '../../components/buttons/RoundButton.jsx';
import {Banner} from '../../components/layout/Banner.jsx';
import {ConfirmDialog} from '../../components/popups/ConfirmDialog.jsx';
import {usePhrases, useRuntime} from '../../data/hooks.js';
import {selectIsSaved, selectWeekSave} from '../../data/state/playbackSlice.js';
import {narratedDays} from '../../logic/narration/tracks.js';
import {RADIUS, SPACE} from '../../styles/metrics.js';
import {themedStyles} from '../../styles/theme.js';

function Saving({share, tally, onCancel}) {
  const styles = useStyles();
  const {t} = usePhrases();
  const percent = Math.round(share * 100);
  return (
    <View style={styles.saving}>
      <Banner
        icon="tray-arrow-down"
        title={t('narration.week.saving')}
        detail={tally}
        style={styles.banner}>
        <RoundButton
          icon="close"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </Banner>
      <View
        accessible
        role="progressbar"
        aria-label={t('narration.week.saving')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}>
        <View style={[styles.progress, {width: `${percent}%`}]} />
      </View>
    </View>
  );
}

/** It asks first, since without a connection the recordings cannot be fetched again. */
function RemoveButton({onRemove}) {
  const {t} = usePhrases();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <RoundButton
        icon="trash-can-outline"
        label={t('narration.remove.button')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmDialog
          testID="saveWeek.remove"
          title={t('narration.remove.title')}
          message={t('narration.remove.message')}
          cancel={{label: t('common.cancel'), onPress: () => setAsking(false)}}
          confirm={{label: t('narration.remove.confirm'), onPress: onRemove}}
        />
      )}
    </>
  );
}

function WeekRecordings({week, days, weeks}) {
  const styles = useStyles();
  const {t} = usePhrases();
  const {share, failure} =
    useSelector(state => selectWeekSave(state, week)) ?? {};
  const saved = useSelector(
    state => days.filter(day => selectIsSaved(state, day)).length,
  );
  const isWhole = saved === days.length;
  const hasFailed = Boolean(failure) && !isWhole;
  const tally = t('narration.week.tally', {saved, total: days.length});

  useEffect(() => {
    weeks.takeStock();
  }, [weeks]);

  if (share !== undefined) {
    return (
      <Saving share={share} tally={tally} onCancel={() => weeks.cancel(week)} />
    );
  }
  const summary = hasFailed
    ? {
        role: 'alert',
        icon: 'alert-circle-outline',
        tone: 'danger',
        title: t(`narration.week.${failure}`),
      }
    : {
        icon: isWhole ? 'check-circle-outline' : 'headphones',
        title: t(isWhole ? 'narration.week.saved' : 'narration.week.partly'),
      };
  return (
    <>
      {(saved > 0 || hasFailed) && (
        <Banner
          testID="saveWeek.summary"
          aria-live="polite"
          detail={isWhole ? t('narration.week.savedDetail') : tally}
          style={styles.banner}
          {...summary}>
          {saved > 0 && <RemoveButton onRemove={() => weeks.remove(week)} />}
        </Banner>
      )}
      {!isWhole && (
        <LabelButton
          testID="saveWeek.save"
          icon={hasFailed ? 'refresh' : 'tray-arrow-down'}
          label={t(hasFailed ? 'common.retry' : 'narration.week.save')}
          onPress={() => weeks.save(week)}
        />
      )}
    </>
  );
}

/** Saves a week's narration for listening without a connection, and shows how much of it is saved. */
export function SaveWeek({week}) {
  const {narrator} = useRuntime();
  const days = narratedDays(week);
  return narrator && days.length > 0 ? (
    <WeekRecordings week={week} days={days} weeks={narrator.weeks} />
  ) : null;
}

const useStyles = themedStyles(palette => ({
  banner: {minHeight: 64, paddingVertical: SPACE.sm, paddingRight: SPACE.xs},
  saving: {
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: palette.well,
  },
  track: {backgroundColor: palette.line},
  progress: {height: 4, backgroundColor: palette.accent},
}));
