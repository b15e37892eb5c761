import {AccessibilityInfo} from 'react-native';
import {useDispatch} from 'react-redux';
import {usePhrases} from '../../../data/hooks.js';
import {
  addHighlight,
  removeHighlights,
} from '../../../data/state/studyActions.js';
import {HIGHLIGHT_COLORS} from '../../../logic/highlights/paint.js';

/** Props that let a screen reader highlight a whole block, and remove its highlights. */
export function useHighlightActions(day, block, isHighlighted) {
  const {t} = usePhrases();
  const dispatch = useDispatch();
  const actions = HIGHLIGHT_COLORS.map(name => ({
    name,
    label: `${t('highlight.paintParagraph')}: ${t(`highlight.${name}`)}`,
  }));
  if (isHighlighted) {
    actions.push({name: 'remove', label: t('highlight.clearParagraph')});
  }
  return {
    accessible: true,
    accessibilityActions: actions,
    onAccessibilityAction({nativeEvent: {actionName}}) {
      const whole = {start: 0, end: block.text.length};
      const [action, outcome] =
        actionName === 'remove'
          ? [removeHighlights(day, block, whole), 'cleared']
          : [addHighlight(day, block, whole, actionName), 'painted'];
      dispatch(action);
      AccessibilityInfo.announceForAccessibility(t(`highlight.${outcome}`));
    },
  };
}
