import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import type {Wishlist, WishlistLine} from '../../database/wishlists';
import {dollars} from '../../domain/money';
import {countOf, dayInWords} from '../../domain/wording';
import {usePullToSync} from '../../hooks/usePullToSync';
import {wishlistEdits} from '../../hooks/useWishlists';
import {attempt} from '../../stores/toast';
import {space} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import CardStack from '../CardStack';
import Chip from '../Chip';
import EmptyState from '../EmptyState';
import ListLine from '../ListLine';
import Panel from '../Panel';
import {stepLine} from '../stepLine';

interface Props {
  list: Wishlist;
}

const WishlistContents = ({list}: Props) => {
  const navigation = useNavigation();
  const notes = [
    countOf(list.copies, 'card'),
    list.unpricedLines > 0 && `${list.unpricedLines} unpriced`,
    list.pricesAsOf && `prices of ${dayInWords(list.pricesAsOf)}`,
  ];

  const drawLine = (line: WishlistLine) => {
    const {id: cardId, foil, unitCents} = line;
    return (
      <ListLine
        line={line}
        onStep={step =>
          stepLine(line, step, quantity => wishlistEdits.change(list.id, {cardId, foil, quantity}))
        }
        detail={
          <AppText variant="label">
            {dollars(unitCents === null ? null : unitCents * line.quantity)}
          </AppText>
        }
        action={
          <Chip
            label="Foil"
            spokenLabel={`Foil ${line.name}`}
            selected={foil}
            onPress={() => attempt(() => wishlistEdits.switchFinish(list.id, cardId, foil))}
          />
        }
      />
    );
  };

  return (
    <CardStack
      {...usePullToSync()}
      data={list.lines}
      keyExtractor={line => `${line.id} ${line.foil}`}
      renderItem={({item}) => drawLine(item)}
      ListHeaderComponent={
        <View style={styles.header}>
          <Panel>
            <View>
              <AppText variant="figure" testID="wishlist total">
                {dollars(list.totalCents)}
              </AppText>
              <AppText variant="secondary">{notes.filter(Boolean).join(' · ')}</AppText>
            </View>
          </Panel>
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="star-outline"
          title="Nothing wished for yet"
          hint="Hold a search result, or open a card, and add it to this wishlist.">
          <Button
            label="Search cards"
            onPress={() => navigation.navigate('Tabs', {screen: 'Search'}, {pop: true})}
          />
        </EmptyState>
      }
    />
  );
};

const styles = StyleSheet.create({
  header: {marginBottom: space.m},
});

export default WishlistContents;
