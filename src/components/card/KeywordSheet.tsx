import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import type {RuleTerm} from '../../domain/keywords';
import {sentenceCase} from '../../domain/wording';
import {useTermRules} from '../../hooks/useCardDetail';
import {space} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Loaded from '../Loaded';
import Sheet from '../Sheet';
import SymbolText from '../symbols/SymbolText';
import {useSheet} from '../useSheet';

interface Props {
  term: RuleTerm;
  onClosed: () => void;
}

/** A keyword's part of the Comprehensive Rules, over the card. */
const KeywordSheet = ({term: {word, number}, onClosed}: Props) => {
  const sheet = useSheet();
  const navigation = useNavigation();
  const query = useTermRules(number);
  // The sheet takes its height from its text, so it waits for it.
  return query.isPending ? null : (
    <Sheet
      control={sheet}
      title={sentenceCase(word)}
      onClosed={onClosed}
      footer={
        <Button
          kind="outline"
          icon="book-open-variant"
          label="Open in the rules"
          onPress={() => sheet.close(() => navigation.navigate('Rules', {number}))}
          style={styles.grow}
        />
      }>
      <Loaded query={query}>
        {passages =>
          passages
            .filter(passage => passage.body !== '')
            .map(passage => (
              <View key={passage.number} style={styles.passage}>
                <AppText variant="label" tone="accent">
                  {passage.number.startsWith('glossary') ? passage.title : passage.number}
                </AppText>
                <SymbolText variant="rules" text={passage.body} />
              </View>
            ))
        }
      </Loaded>
    </Sheet>
  );
};

const styles = StyleSheet.create({passage: {gap: space.xs}, grow: {flex: 1}});

export default KeywordSheet;
