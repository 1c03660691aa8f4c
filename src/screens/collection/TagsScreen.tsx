import {useState} from 'react';
import {StyleSheet} from 'react-native';
import CardStack from '../../components/CardStack';
import TagDialog from '../../components/collection/TagDialog';
import TagEmblem from '../../components/collection/TagEmblem';
import TagMenu from '../../components/collection/TagMenu';
import EmptyState from '../../components/EmptyState';
import FloatingButton, {FLOATING_BUTTON_CLEARANCE} from '../../components/FloatingButton';
import IconButton from '../../components/IconButton';
import Loaded from '../../components/Loaded';
import SearchField from '../../components/SearchField';
import TileRow from '../../components/TileRow';
import Toolbar from '../../components/Toolbar';
import type {TagTotals} from '../../database/collection/tagTotals';
import {dollars} from '../../domain/money';
import {suggestTags} from '../../domain/tags';
import {countOf} from '../../domain/wording';
import {useTagTotals} from '../../hooks/useCollection';
import {usePullToSync} from '../../hooks/usePullToSync';
import type {ScreenProps} from '../../navigation/routes';
import {showTag} from '../../stores/collectionView';

/** Fewer tags than this fit on the screen, and need no search box. */
const SEARCHABLE_FROM = 8;

const TagsScreen = ({navigation}: ScreenProps<'Tags'>) => {
  const query = useTagTotals();
  const pull = usePullToSync();
  const [typed, setTyped] = useState('');
  const [menuTag, setMenuTag] = useState<TagTotals | null>(null);
  const [isCreating, setCreating] = useState(false);

  const handleOpen = (name: string): void => {
    showTag(name);
    navigation.navigate('Tabs', {screen: 'Collection'}, {pop: true});
  };

  return (
    <>
      {(typed !== '' || (query.data?.length ?? 0) >= SEARCHABLE_FROM) && (
        <Toolbar>
          <SearchField
            label="Find a tag"
            value={typed}
            onChangeText={setTyped}
            style={styles.field}
          />
        </Toolbar>
      )}
      <Loaded query={query}>
        {tags => (
          <CardStack
            data={suggestTags(tags, typed)}
            keyExtractor={tag => tag.id}
            clearance={FLOATING_BUTTON_CLEARANCE}
            {...pull}
            renderItem={({item: tag}) => (
              <TileRow
                emblem={<TagEmblem color={tag.color} />}
                title={tag.name}
                subtitle={`${countOf(tag.copies, 'copy', 'copies')} · ${dollars(tag.cents)}`}
                onPress={() => handleOpen(tag.name)}
                action={
                  <IconButton
                    label={`Options for ${tag.name}`}
                    icon="dots-vertical"
                    tone="secondaryText"
                    onPress={() => setMenuTag(tag)}
                  />
                }
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="tag-multiple-outline"
                title={tags.length === 0 ? 'No tags yet' : 'No tag matches'}
                hint="Tags say where your copies are: a binder, a box, a deck. Tap + to create one."
              />
            }
          />
        )}
      </Loaded>
      <FloatingButton label="New tag" icon="plus" onPress={() => setCreating(true)} />
      {isCreating && <TagDialog onClosed={() => setCreating(false)} />}
      {menuTag && <TagMenu tag={menuTag} onClosed={() => setMenuTag(null)} />}
    </>
  );
};

const styles = StyleSheet.create({field: {flex: 1}});

export default TagsScreen;
