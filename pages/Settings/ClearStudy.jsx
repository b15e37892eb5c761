import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {BaseButton} from '../../components/buttons/BaseButton.jsx';
import {Card} from '../../components/layout/Card.jsx';
import {ConfirmDialog} from '../../components/popups/ConfirmDialog.jsx';
import {GlyphRow} from '../../components/text/GlyphRow.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {usePhrases, useRuntime} from '../../data/hooks.js';
import {clearStudy} from '../../data/state/studyActions.js';
import {countStudy} from '../../data/storage/studyRecords.js';
import {LANGUAGES} from '../../logic/language/languages.js';

/** `tally` is what countStudy found, or null if storage could not be read. */
function ClearDialog({tally, onClose}) {
  const {t} = usePhrases();
  const dispatch = useDispatch();

  if (!tally?.length) {
    return (
      <ConfirmDialog
        testID="settings.clearDialog"
        title={t(tally ? 'settings.nothingTitle' : 'storage.unreadable.title')}
        message={t(
          tally ? 'settings.nothingMessage' : 'storage.unreadable.detail',
        )}
        cancel={{label: t('common.close'), onPress: onClose}}
      />
    );
  }

  function confirm() {
    dispatch(clearStudy());
    onClose();
  }
  return (
    <ConfirmDialog
      testID="settings.clearDialog"
      title={t('settings.clearTitle')}
      message={t('settings.clearMessage')}
      cancel={{label: t('common.cancel'), onPress: onClose}}
      confirm={{label: t('settings.clearConfirm'), onPress: confirm}}>
      {tally.map(({language, counts}) => (
        <View key={language}>
          <Typeset variant="label">{LANGUAGES[language].name}</Typeset>
          <Typeset>
            {counts
              .map(([kind, count]) => t(`counts.${kind}`, {count}))
              .join(', ')}
          </Typeset>
        </View>
      ))}
    </ConfirmDialog>
  );
}

export function ClearStudy() {
  const {t} = usePhrases();
  const {records} = useRuntime();
  const [asking, setAsking] = useState(null);

  const ask = async () =>
    setAsking({tally: await countStudy(records).catch(() => null)});

  return (
    <>
      <BaseButton testID="settings.clear" onPress={ask}>
        <Card>
          <GlyphRow
            icon="trash-can-outline"
            tone="danger"
            label={t('settings.clear')}
          />
        </Card>
      </BaseButton>
      {asking && (
        <ClearDialog tally={asking.tally} onClose={() => setAsking(null)} />
      )}
    </>
  );
}
