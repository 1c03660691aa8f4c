import {View} from 'react-native';
import {cornerOf, type Ability} from '../../domain/abilities';
import type {Face} from '../../domain/card';
import type {RuleTerm} from '../../domain/keywords';
import {makeStyles, radius, space} from '../../theme';
import AppText from '../AppText';
import CostSymbols from '../symbols/CostSymbols';
import SymbolText from '../symbols/SymbolText';
import LoyaltyCost from './LoyaltyCost';

interface Props {
  face: Face;
  abilities: readonly Ability[];
  flavorText?: string;
  /** One of several faces says its name and cost; a lone face has them in the screen's title. */
  isNamed: boolean;
  onExplain: (term: RuleTerm) => void;
}

const FaceText = ({face, abilities, flavorText, isNamed, onExplain}: Props) => {
  const styles = useStyles();
  const corner = cornerOf(face);
  return (
    <View style={[styles.face, isNamed && styles.ruled]}>
      {isNamed && (
        <View style={styles.line}>
          <AppText variant="heading" role="heading" style={styles.grow}>
            {face.name}
          </AppText>
          <CostSymbols cost={face.manaCost} size={19} />
        </View>
      )}
      <View style={styles.line}>
        <AppText variant="label" tone="secondaryText" style={styles.grow}>
          {face.typeLine}
        </AppText>
        {corner && (
          <View
            accessible
            role="group"
            aria-label={`${corner.label}: ${corner.value}`}
            style={styles.corner}>
            {face.power === undefined && <AppText variant="caption">{corner.label}</AppText>}
            <AppText variant="heading">{corner.value}</AppText>
          </View>
        )}
      </View>
      {abilities.map(({loyaltyCost, isMode, isLevel, text, italics, links}, index) => (
        <View key={index} style={[styles.line, (isLevel || !!loyaltyCost) && styles.band]}>
          {loyaltyCost && <LoyaltyCost cost={loyaltyCost} />}
          {isMode && (
            <AppText variant="rules" aria-hidden style={styles.bullet}>
              •
            </AppText>
          )}
          <SymbolText
            variant="rules"
            text={text}
            marks={[
              ...italics.map(stretch => ({...stretch, italic: true})),
              ...links.map(({start, end, term}) => ({start, end, onPress: () => onExplain(term)})),
            ]}
            style={[styles.grow, isLevel && styles.level]}
          />
        </View>
      ))}
      {abilities.length === 0 && <AppText variant="secondary">No rules text.</AppText>}
      {!!flavorText && <SymbolText variant="secondary" text={flavorText} style={styles.flavor} />}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  face: {gap: space.s},
  ruled: {paddingTop: space.m, borderTopWidth: 1, borderTopColor: colors.border},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  grow: {flex: 1},
  band: {paddingTop: space.s, borderTopWidth: 1, borderTopColor: colors.divider},
  level: {fontWeight: '600'},
  bullet: {alignSelf: 'flex-start', marginLeft: space.xs},
  corner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
  flavor: {
    paddingLeft: space.m,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
    fontStyle: 'italic',
  },
}));

export default FaceText;
