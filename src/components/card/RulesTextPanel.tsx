import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {abilitiesOf} from '../../domain/abilities';
import type {CardDetail} from '../../domain/cardDetail';
import type {RuleTerm} from '../../domain/keywords';
import {sentenceCase} from '../../domain/wording';
import {space} from '../../theme';
import Chip from '../Chip';
import Icon from '../Icon';
import Panel from '../Panel';
import FaceText from './FaceText';
import KeywordSheet from './KeywordSheet';

interface Props {
  card: CardDetail;
}

const RulesTextPanel = ({card: {faces, terms, flavorTexts}}: Props) => {
  const [explained, setExplained] = useState<RuleTerm | null>(null);
  const abilities = useMemo(() => faces.map(face => abilitiesOf(face, terms)), [faces, terms]);
  const used = [...new Set(abilities.flat().flatMap(({links}) => links.map(({term}) => term)))];
  return (
    <Panel title="Rules text" icon="format-text">
      {faces.map((face, index) => (
        <FaceText
          key={index}
          face={face}
          abilities={abilities[index]!}
          flavorText={flavorTexts[index]}
          isNamed={faces.length > 1}
          onExplain={setExplained}
        />
      ))}
      {/* A word in running text is too small a target for a thumb. */}
      {used.length > 0 && (
        <View style={styles.keywords}>
          {used.map(term => (
            <Chip
              key={term.word}
              label={sentenceCase(term.word)}
              spokenLabel={`Rules for ${term.word}`}
              leading={<Icon name="book-open-variant" size={16} tone="accent" />}
              onPress={() => setExplained(term)}
            />
          ))}
        </View>
      )}
      {explained && <KeywordSheet term={explained} onClosed={() => setExplained(null)} />}
    </Panel>
  );
};

const styles = StyleSheet.create({
  keywords: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s, marginVertical: -space.xs},
});

export default RulesTextPanel;
