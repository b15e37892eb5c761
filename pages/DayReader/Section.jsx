import {View} from 'react-native';
import {Rule} from '../../components/layout/Rule.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {GUTTER, RADIUS, SPACE} from '../../styles/metrics.js';
import {themedStyles} from '../../styles/theme.js';
import {AnswerBox} from './AnswerBox.jsx';
import {SelectableText} from './selection/SelectableText.jsx';

const VARIANTS = {
  heading: 'readingHeading',
  question: 'question',
  cell: 'readingSmall',
};

const variantOf = block =>
  block.memory ? 'readingItalic' : (VARIANTS[block.type] ?? 'reading');

/** One block of the lesson, or one row of a table. Its spacing is padding, so that heights add up. */
export function Section({day, blocks, onLayout}) {
  const styles = useStyles();
  const [first] = blocks;
  const {type, caption, marker, depth, header} = first;

  return (
    <View
      onLayout={onLayout}
      style={styles[`${type}Spacing`] ?? styles.spacing}>
      <View
        style={[
          styles[type],
          header && styles.tableHeader,
          depth > 0 && {marginLeft: depth * SPACE.xl},
        ]}>
        {caption && (
          <Typeset variant="eyebrow" tone="link">
            {caption}
          </Typeset>
        )}
        {marker && (
          <Typeset variant="reading" tone="link">
            {marker}
          </Typeset>
        )}
        {type === 'divider' ? (
          <Rule />
        ) : (
          blocks.map((block, column) => (
            <SelectableText
              key={column}
              day={day}
              block={block}
              variant={variantOf(block)}
              style={(marker || type === 'cell') && styles.share}
            />
          ))
        )}
        {type === 'question' && <AnswerBox day={day} block={first} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  spacing: {paddingTop: GUTTER},
  headingSpacing: {paddingTop: SPACE.xl},
  listItemSpacing: {paddingTop: SPACE.sm},
  cellSpacing: {paddingTop: SPACE.sm},
  dividerSpacing: {paddingTop: SPACE.xxl, paddingBottom: SPACE.sm},
  question: {
    gap: 10,
    padding: GUTTER,
    paddingBottom: 10,
    borderRadius: RADIUS,
    backgroundColor: palette.well,
  },
  quote: {paddingLeft: GUTTER, borderLeftWidth: 3, borderColor: palette.accent},
  listItem: {flexDirection: 'row', gap: 10},
  cell: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  tableHeader: {borderBottomWidth: 2, borderColor: palette.accent},
  share: {flex: 1},
}));
