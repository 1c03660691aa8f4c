import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import DeckContents from '../../components/decks/DeckContents';
import DeckDialog from '../../components/decks/DeckDialog';
import {BOARD_NAMES} from '../../components/decks/deckWords';
import QuickAdd from '../../components/decks/QuickAdd';
import WithDeck from '../../components/decks/WithDeck';
import HeaderActions from '../../components/HeaderActions';
import IconButton from '../../components/IconButton';
import SearchField from '../../components/SearchField';
import Segmented from '../../components/Segmented';
import Toolbar from '../../components/Toolbar';
import {totalCopies} from '../../domain/analysis';
import {BOARDS, type Board} from '../../domain/records';
import {deckEdits} from '../../hooks/useDecks';
import type {ScreenProps} from '../../navigation/routes';
import {space} from '../../theme';

const DeckEditorScreen = ({navigation, route}: ScreenProps<'Deck'>) => {
  const {deckId} = route.params;
  const [text, setText] = useState('');
  const [board, setBoard] = useState<Board>('main');
  const [isEditing, setEditing] = useState(false);
  const isSearching = text.trim() !== '';

  return (
    <WithDeck deckId={deckId}>
      {deck => (
        <>
          <HeaderActions title={deck.name}>
            <IconButton
              label="Edit name and format"
              icon="pencil-outline"
              onPress={() => setEditing(true)}
            />
            <IconButton
              label="Stats and export"
              icon="chart-bar"
              onPress={() => navigation.navigate('DeckAnalysis', {deckId})}
            />
          </HeaderActions>
          <Toolbar
            below={
              isSearching && (
                <View style={styles.boards}>
                  <Segmented
                    label="Add to"
                    value={board}
                    onChange={setBoard}
                    options={BOARDS.map(value => ({
                      value,
                      label: `${BOARD_NAMES[value]} (${totalCopies(deck.lines.filter(line => line.board === value))})`,
                    }))}
                  />
                </View>
              )
            }>
            <SearchField
              label="Search cards to add"
              value={text}
              onChangeText={setText}
              style={styles.field}
            />
          </Toolbar>
          {isSearching ? (
            <QuickAdd deck={deck} board={board} text={text} onChangeText={setText} />
          ) : (
            <DeckContents deck={deck} />
          )}
          {isEditing && (
            <DeckDialog
              deck={deck}
              onSave={fields => deckEdits.edit(deckId, fields)}
              onClosed={() => setEditing(false)}
            />
          )}
        </>
      )}
    </WithDeck>
  );
};

const styles = StyleSheet.create({
  field: {flex: 1},
  boards: {paddingHorizontal: space.l, paddingVertical: space.xs},
});

export default DeckEditorScreen;
