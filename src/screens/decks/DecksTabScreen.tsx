import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import Button from '../../components/Button';
import DeckDialog from '../../components/decks/DeckDialog';
import {deckSummary} from '../../components/decks/deckWords';
import EmptyState from '../../components/EmptyState';
import FloatingButton from '../../components/FloatingButton';
import IconButton from '../../components/IconButton';
import ListShelf from '../../components/ListShelf';
import Loaded from '../../components/Loaded';
import TabHeader from '../../components/TabHeader';
import {deckEdits, useDecks} from '../../hooks/useDecks';

const DecksTabScreen = () => {
  const navigation = useNavigation();
  const [isNaming, setNaming] = useState(false);
  const createdId = useRef('');
  const handleOpen = (deckId: string): void => navigation.navigate('Deck', {deckId});
  const handleImport = (): void => navigation.navigate('Import', {target: 'deck'});

  return (
    <>
      <TabHeader title="Decks">
        <IconButton
          label="Wishlists"
          icon="star-outline"
          onPress={() => navigation.navigate('Wishlists')}
        />
        <Button kind="plain" label="Import" icon="import" onPress={handleImport} />
      </TabHeader>
      <Loaded query={useDecks()}>
        {decks => (
          <ListShelf
            lists={decks}
            icon="cards-variant"
            summarize={deckSummary}
            onOpen={handleOpen}
            onDiscard={deckEdits.discard}
            empty={
              <EmptyState
                icon="cards-variant"
                title="No decks yet"
                hint="Start one with the plus button, or paste a list from Arena or another app.">
                <Button label="Import a list" onPress={handleImport} />
              </EmptyState>
            }
          />
        )}
      </Loaded>
      <FloatingButton label="New deck" icon="plus" onPress={() => setNaming(true)} />
      {isNaming && (
        <DeckDialog
          onSave={async fields => (createdId.current = await deckEdits.create(fields))}
          onClosed={savedName => {
            setNaming(false);
            if (savedName) {
              handleOpen(createdId.current);
            }
          }}
        />
      )}
    </>
  );
};

export default DecksTabScreen;
