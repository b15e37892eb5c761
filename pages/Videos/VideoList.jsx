import {FlatList, StyleSheet, View} from 'react-native';
import {useContentInsets} from '../../components/layout/ScrollPage.jsx';
import {Typeset} from '../../components/text/Typeset.jsx';
import {COLUMN, GUTTER, SPACE} from '../../styles/metrics.js';
import {VideoCard} from './VideoCard.jsx';

/** A scrolling column: a heading, any `children`, and a card for each video. */
export function VideoList({
  eyebrow,
  title,
  titleVariant = 'display',
  videos,
  hasLargeFirst,
  onChoose,
  testID,
  children,
}) {
  return (
    <FlatList
      testID={testID}
      style={styles.list}
      contentContainerStyle={useContentInsets()}
      data={videos}
      ListHeaderComponent={
        <View style={[styles.row, styles.header]}>
          <View style={styles.heading}>
            <Typeset variant="eyebrow" tone="link">
              {eyebrow}
            </Typeset>
            <Typeset variant={titleVariant} role="heading">
              {title}
            </Typeset>
          </View>
          {children}
        </View>
      }
      renderItem={({item, index}) => (
        <View style={styles.row}>
          <VideoCard
            testID={`${testID}.video`}
            video={item}
            isLarge={hasLargeFirst && index === 0}
            onPress={() => onChoose(item)}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  row: {...COLUMN, paddingHorizontal: GUTTER, paddingBottom: 10},
  header: {paddingTop: GUTTER, gap: 10},
  heading: {paddingHorizontal: SPACE.xs},
});
