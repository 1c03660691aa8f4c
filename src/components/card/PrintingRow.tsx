import {memo} from 'react';
import {View} from 'react-native';
import {setAndNumber} from '../../domain/card';
import type {Printing} from '../../domain/cardDetail';
import {dollars} from '../../domain/money';
import {dayInWords, groupDigits, sentenceCase} from '../../domain/wording';
import {makeStyles, radius, space} from '../../theme';
import AppText from '../AppText';
import Badge from '../Badge';
import Icon from '../Icon';
import SetIcon from '../symbols/SetIcon';
import Touchable from '../Touchable';

interface Props {
  printing: Printing;
  isChosen: boolean;
  owned?: number;
  onPick: (cardId: string) => void;
}

const PrintingRow = ({printing, isChosen, owned = 0, onPick}: Props) => {
  const styles = useStyles();
  const {id, setName, rarity, releasedAt} = printing;
  const {priceCents, foilPriceCents} = printing;
  const facts = [
    setAndNumber(printing),
    sentenceCase(rarity),
    releasedAt && dayInWords(releasedAt).replace(/ /g, '\u00A0'),
    printing.digital && 'Digital',
  ].filter(Boolean);
  const foil = foilPriceCents !== null && `Foil ${dollars(foilPriceCents)}`;
  const copies = owned > 0 && `${groupDigits(owned)} owned`;
  const price = priceCents === null ? !foil && 'no price' : dollars(priceCents);
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      label={[setName, ...facts, price, foil, copies].filter(Boolean).join(', ')}
      onPress={() => onPick(id)}
      style={[styles.row, isChosen && styles.chosen]}>
      <SetIcon icon={printing.setIcon} rarity={rarity} size={26} />
      <View style={styles.words}>
        <View style={styles.title}>
          <AppText variant="label" numberOfLines={2} style={styles.name}>
            {setName}
          </AppText>
          {isChosen && <Icon name="check" size={16} tone="accent" />}
        </View>
        <AppText variant="caption">{facts.join(' · ')}</AppText>
        {copies && <Badge label={copies} kind="success" />}
      </View>
      <View style={styles.prices}>
        <AppText variant="label" tone={priceCents === null ? 'secondaryText' : 'text'}>
          {dollars(priceCents)}
        </AppText>
        {foil && (
          <AppText variant="caption" tone="foil">
            {foil}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 56,
    padding: space.s,
    borderRadius: radius.control,
  },
  chosen: {backgroundColor: colors.accentTint},
  words: {flex: 1, alignItems: 'flex-start', gap: 2},
  title: {flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%'},
  name: {flexShrink: 1},
  prices: {alignItems: 'flex-end', gap: 2},
}));

export default memo(PrintingRow);
