import {RULE_HIT_LIMIT, ruleHeading, type MarkedText} from '../../domain/rules';
import {countOf} from '../../domain/wording';
import {useRuleHits} from '../../hooks/useRules';
import {makeStyles, raised, space} from '../../theme';
import CardStack from '../CardStack';
import EmptyState from '../EmptyState';
import Loaded from '../Loaded';
import SectionHeading from '../SectionHeading';
import SymbolText, {type TextMark} from '../symbols/SymbolText';
import Touchable from '../Touchable';

interface Props {
  text: string;
  onOpen: (number: string) => void;
}

const highlights = ({hits}: MarkedText, shift: number = 0): TextMark[] =>
  hits.map(({start, end}) => ({start: start + shift, end: end + shift, highlight: true}));

const RuleHits = ({text, onOpen}: Props) => {
  const styles = useStyles();
  return (
    <Loaded query={useRuleHits(text)}>
      {hits =>
        hits.length === 0 ? (
          <EmptyState
            icon="magnify"
            title="No rule matches"
            hint="Try fewer words, or a number such as 702.9."
          />
        ) : (
          <CardStack
            data={hits}
            scrollKey={text}
            keyExtractor={hit => hit.number}
            ListHeaderComponent={
              <SectionHeading
                title={
                  hits.length >= RULE_HIT_LIMIT
                    ? `The best ${hits.length} matches`
                    : countOf(hits.length, 'match', 'matches')
                }
              />
            }
            renderItem={({item: {number, title, excerpt}}) => {
              const heading = ruleHeading({number, title: title.text});
              return (
                <Touchable
                  label={`${heading}: ${excerpt.text}`}
                  onPress={() => onOpen(number)}
                  style={styles.card}>
                  <SymbolText
                    variant="label"
                    tone="accent"
                    text={heading}
                    marks={highlights(title, heading.length - title.text.length)}
                  />
                  {excerpt.text !== '' && (
                    <SymbolText variant="rules" text={excerpt.text} marks={highlights(excerpt)} />
                  )}
                </Touchable>
              );
            }}
          />
        )
      }
    </Loaded>
  );
};

const useStyles = makeStyles(colors => ({
  card: {...raised(colors), gap: space.xs, padding: space.m},
}));

export default RuleHits;
