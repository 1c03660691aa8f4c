import {useDeferredValue, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {CardSummary} from '../../domain/card';
import {nameKey} from '../../domain/folding';
import CardResults from '../search/CardResults';
import SearchField from '../SearchField';
import Sheet from '../Sheet';
import Toolbar from '../Toolbar';
import {useSheet} from '../useSheet';

const LONGEST_START = 100;

interface Props {
  /** The name as the list gave it, where the search starts. */
  name: string;
  onPick: (card: CardSummary) => void;
  onClosed: () => void;
}

const FindCardSheet = ({name, onPick, onClosed}: Props) => {
  const sheet = useSheet();
  // Folded, so that the list's punctuation is not read as search terms.
  const [typed, setTyped] = useState(nameKey(name).slice(0, LONGEST_START));
  const text = useDeferredValue(typed);
  // Lists hold tokens too.
  const query = useMemo(() => ({text, extras: true}), [text]);
  return (
    <Sheet control={sheet} title="Find the card" size="list" onClosed={onClosed}>
      <Toolbar>
        <SearchField label="Card name" value={typed} onChangeText={setTyped} style={styles.grow} />
      </Toolbar>
      <CardResults
        query={query}
        onChangeQuery={next => setTyped(next.text ?? '')}
        onPress={card => {
          onPick(card);
          sheet.close();
        }}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({grow: {flex: 1}});

export default FindCardSheet;
