import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {tagNamed} from '../../domain/tags';
import {useTags} from '../../hooks/useTags';
import {changeView, toggleTagFilter, useCollectionView} from '../../stores/collectionView';
import {space} from '../../theme';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import TagChip from './TagChip';
import TagFilterSheet from './TagFilterSheet';
import TagModeSwitch from './TagModeSwitch';

const RECENT_TAGS = 12;

/** The tag filter: the chosen tags, then recent ones, and the mode once one is chosen. */
const TagStrip = () => {
  const tags = useTags();
  const names = useCollectionView(view => view.tagNames);
  const untagged = useCollectionView(view => view.untagged);
  const excluded = useCollectionView(view => view.tagMode === 'exclude');
  const [isChoosing, setChoosing] = useState(false);
  if (tags.length === 0 && names.length === 0 && !untagged) {
    return null;
  }
  // A tag that another device renamed or deleted stays on show until it is tapped away.
  const chosen = names.map(name => tagNamed(tags, name) ?? {id: name, name, color: ''});
  const others = tags.filter(tag => !chosen.includes(tag)).slice(0, RECENT_TAGS);
  return (
    <View role="group" aria-label="Tag filter">
      {/* A newly chosen tag moves to the front, so the strip starts there again. */}
      <ChipGroup scrolls key={names.length}>
        <Chip
          label="Tags"
          spokenLabel="Choose from all tags"
          trailingIcon="chevron-down"
          onPress={() => setChoosing(true)}
        />
        {chosen.map(tag => (
          <TagChip
            key={tag.id}
            tag={tag}
            selected
            excluded={excluded}
            onPress={() => toggleTagFilter(tag.name)}
          />
        ))}
        {names.length === 0 && (
          <Chip
            label="Untagged"
            selected={untagged}
            onPress={() => changeView({untagged: !untagged})}
          />
        )}
        {others.map(tag => (
          <TagChip
            key={tag.id}
            tag={tag}
            selected={false}
            onPress={() => toggleTagFilter(tag.name)}
          />
        ))}
      </ChipGroup>
      {names.length > 0 && (
        <View style={styles.mode}>
          <TagModeSwitch />
        </View>
      )}
      {isChoosing && <TagFilterSheet onClosed={() => setChoosing(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({mode: {paddingHorizontal: space.l, paddingVertical: space.xs}});

export default memo(TagStrip);
