import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {suggestTags, type Tag} from '../../domain/tags';
import {space} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import TextField from '../TextField';
import TagChip from './TagChip';
import TagDot from './TagDot';
import TagSwatches from './TagSwatches';
import type {TagTyping} from './useTagTyping';

interface Props {
  label: string;
  typing: TagTyping;
  /** Only these are offered, and no tag can be created. */
  only?: readonly Tag[];
  isChosen: (tag: Tag) => boolean;
  onChange: (tag: Tag, isOn: boolean) => void;
  /** How many are offered before "Show all". */
  limit?: number;
}

/** A field that finds or creates a tag, over the matching tags as chips. */
const TagChooser = ({label, typing, only, isChosen, onChange, limit = 40}: Props) => {
  const [showsAll, setShowsAll] = useState(false);
  const matches = suggestTags(only ?? typing.tags, typing.typed);
  const offered = matches.filter((tag, index) => showsAll || index < limit || isChosen(tag));
  const canCreate = !only && typing.isNew;

  const handleChoose = (tag: Tag | null | undefined, isOn: boolean = true): void => {
    if (tag) {
      typing.setTyped('');
      onChange(tag, isOn);
    }
  };
  const handleSubmit = (): void => {
    if (typing.typed.trim() !== '') {
      handleChoose(only ? matches[0] : typing.take());
    }
  };

  return (
    <View role="group" aria-label={label} style={styles.chooser}>
      <TextField
        label={label}
        placeholder={only ? 'Find a tag' : 'Find or create a tag'}
        value={typing.typed}
        error={only ? null : typing.problem}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        onChangeText={typing.setTyped}
        onSubmitEditing={handleSubmit}
      />
      <ChipGroup>
        {canCreate && (
          <Chip
            label={`Create “${typing.typed.trim()}”`}
            leading={<TagDot color={typing.color} />}
            trailingIcon="plus"
            fill="accent"
            onPress={handleSubmit}
          />
        )}
        {offered.map(tag => (
          <TagChip
            key={tag.id}
            tag={tag}
            selected={isChosen(tag)}
            // A tag that was just searched for is wanted, even if it is chosen already.
            onPress={() => handleChoose(tag, typing.typed !== '' || !isChosen(tag))}
          />
        ))}
        {offered.length < matches.length && (
          <Button
            label={`Show all ${matches.length}`}
            kind="plain"
            onPress={() => setShowsAll(true)}
          />
        )}
      </ChipGroup>
      {only && matches.length === 0 && <AppText variant="secondary">No tag matches.</AppText>}
      {canCreate && (
        <>
          <AppText variant="secondary">Colour of the new tag</AppText>
          <TagSwatches value={typing.color} onChange={typing.setColor} />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({chooser: {gap: space.xs}});

export default TagChooser;
