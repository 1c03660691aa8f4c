import {View} from 'react-native';
import type {CardDetail} from '../../domain/cardDetail';
import {dollars} from '../../domain/money';
import {dayInWords} from '../../domain/wording';
import {makeStyles, radius, space} from '../../theme';
import AppText from '../AppText';
import Panel from '../Panel';

interface Props {
  card: CardDetail;
}

const PricesPanel = ({card}: Props) => {
  const styles = useStyles();
  const tiles = [
    {finish: 'Normal', cents: card.priceCents, tone: 'accent'},
    {finish: 'Foil', cents: card.foilPriceCents, tone: 'foil'},
  ] as const;
  return (
    <Panel
      title="Prices"
      icon="cash-multiple"
      accessory={
        <AppText
          variant="caption"
          style={styles.date}>{`As of ${dayInWords(card.priceDate)}`}</AppText>
      }>
      <View style={styles.tiles}>
        {tiles.map(({finish, cents, tone}) => (
          <View
            key={finish}
            accessible
            role="group"
            aria-label={`${finish}: ${cents === null ? 'no price' : dollars(cents)}`}
            style={styles.tile}>
            <AppText variant="caption">{finish}</AppText>
            <AppText variant="title" tone={cents === null ? 'secondaryText' : tone}>
              {dollars(cents)}
            </AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
};

const useStyles = makeStyles(colors => ({
  // On a phone, unlike in a browser, a long date would squeeze the heading until its word broke.
  date: {maxWidth: '48%', textAlign: 'right'},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    alignItems: 'center',
    padding: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
}));

export default PricesPanel;
