import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {tagCountLabel, type TagCount} from '../../domain/tags';
import {space} from '../../theme';
import AppText from '../AppText';
import TagBadge from './TagBadge';

interface Props {
  counts: readonly TagCount[];
  /** The copies that the tags are on. A tag on fewer shows its number. */
  copies: number;
  /** Tags past this many are only counted. */
  limit?: number;
  /** Before the tags. */
  children: ReactNode;
}

const TagLine = ({counts, copies, limit = Infinity, children}: Props) => (
  <View style={styles.line}>
    {children}
    {counts.slice(0, limit).map(count => (
      <TagBadge key={count.tag.id} label={tagCountLabel(count, copies)} color={count.tag.color} />
    ))}
    {counts.length > limit && <AppText variant="caption">+{counts.length - limit} more</AppText>}
  </View>
);

const styles = StyleSheet.create({
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs},
});

export default TagLine;
