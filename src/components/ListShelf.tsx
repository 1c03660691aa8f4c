import type {ReactElement} from 'react';
import {usePullToSync} from '../hooks/usePullToSync';
import {askToDestroy} from '../stores/question';
import {attempt} from '../stores/toast';
import CardStack from './CardStack';
import {FLOATING_BUTTON_CLEARANCE} from './FloatingButton';
import Icon, {type IconName} from './Icon';
import IconButton from './IconButton';
import TileRow from './TileRow';

interface Props<List> {
  lists: readonly List[];
  icon: IconName;
  summarize: (list: List) => string;
  onOpen: (id: string) => void;
  onDiscard: (id: string) => Promise<void>;
  empty: ReactElement;
}

/** The user's decks or wishlists, each to open or delete. */
const ListShelf = <List extends {id: string; name: string}>({
  lists,
  icon,
  summarize,
  onOpen,
  onDiscard,
  empty,
}: Props<List>) => {
  const handleDiscard = async (list: List): Promise<void> => {
    const warning = `${summarize(list)}. This cannot be undone. Your collection stays as it is.`;
    if (await askToDestroy(`Delete “${list.name}”?`, warning, 'Delete')) {
      await attempt(() => onDiscard(list.id));
    }
  };
  return (
    <CardStack
      {...usePullToSync()}
      data={lists}
      keyExtractor={list => list.id}
      clearance={FLOATING_BUTTON_CLEARANCE}
      ListEmptyComponent={empty}
      renderItem={({item: list}) => (
        <TileRow
          emblem={<Icon name={icon} tone="accent" />}
          title={list.name}
          subtitle={summarize(list)}
          onPress={() => onOpen(list.id)}
          action={
            <IconButton
              label={`Delete ${list.name}`}
              icon="delete-outline"
              tone="secondaryText"
              onPress={() => handleDiscard(list)}
            />
          }
        />
      )}
    />
  );
};

export default ListShelf;
