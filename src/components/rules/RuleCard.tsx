import {View} from 'react-native';
import {crossReferences, ruleHeading, type Rule} from '../../domain/rules';
import {makeStyles, raised, space} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import SymbolText from '../symbols/SymbolText';
import Touchable from '../Touchable';

interface Props {
  rule: Rule;
  /** The rule that the reader jumped to. */
  isTarget: boolean;
  onOpen: (number: string) => void;
}

/** A rule in full, or a link to the rules under it. */
const RuleCard = ({rule, isTarget, onOpen}: Props) => {
  const styles = useStyles();
  const heading = ruleHeading(rule);
  if (rule.isBranch) {
    return (
      <Touchable
        label={heading}
        onPress={() => onOpen(rule.number)}
        style={[styles.card, styles.link]}>
        <AppText style={styles.grow}>{heading}</AppText>
        <Icon name="chevron-right" />
      </Touchable>
    );
  }
  const isSubrule = /^\d.*[a-z]$/.test(rule.number);
  return (
    <View style={[styles.card, isSubrule && styles.subrule, isTarget && styles.target]}>
      <AppText variant="label" tone="accent" role="heading">
        {heading}
      </AppText>
      {rule.body.split('\n').map((paragraph, index) => (
        <SymbolText
          key={index}
          variant="rules"
          text={paragraph}
          style={paragraph.startsWith('Example:') && styles.example}
          marks={crossReferences(paragraph).map(({number, ...stretch}) => ({
            ...stretch,
            onPress: () => onOpen(number),
          }))}
        />
      ))}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  card: {...raised(colors), gap: space.xs, padding: space.m},
  link: {flexDirection: 'row', alignItems: 'center'},
  grow: {flex: 1},
  subrule: {marginLeft: space.l},
  target: {backgroundColor: colors.accentTint},
  example: {fontStyle: 'italic', color: colors.secondaryText},
}));

export default RuleCard;
