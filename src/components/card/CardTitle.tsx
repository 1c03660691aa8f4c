import {useNavigation} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {setAndNumber} from '../../domain/card';
import type {CardDetail} from '../../domain/cardDetail';
import type {SetFilter} from '../../domain/search/query';
import {sentenceCase} from '../../domain/wording';
import {replaceSearch} from '../../stores/search';
import {space} from '../../theme';
import AppText from '../AppText';
import OwnedLine from '../collection/OwnedLine';
import Icon from '../Icon';
import CostSymbols from '../symbols/CostSymbols';
import SetIcon from '../symbols/SetIcon';
import Touchable from '../Touchable';

/** Below this width, in the reader's text size, set and artist no longer fit side by side. */
const ONE_LINE_FROM = 340;

interface Props {
  card: CardDetail;
}

/** The name, then this printing's set and artist, each of which starts a search. */
const CardTitle = ({card}: Props) => {
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  const isWide = width / fontScale >= ONE_LINE_FROM;
  const {artist, setName, setCode} = card;
  const number = `${setAndNumber(card)} · ${sentenceCase(card.rarity)}`;

  const searchBy = (filter: Omit<SetFilter, 'mode'>): void => {
    replaceSearch({filters: [{...filter, mode: 'atLeast'}], extras: card.isExtra});
    navigation.navigate('Tabs', {screen: 'Search'}, {pop: true});
  };

  return (
    <View style={styles.title}>
      <View style={styles.line}>
        <AppText variant="title" role="heading" style={styles.grow}>
          {card.name}
        </AppText>
        {card.faces.length === 1 && <CostSymbols cost={card.manaCost} size={22} />}
      </View>
      {card.printedName && <AppText variant="secondary">Printed as {card.printedName}</AppText>}
      <View style={isWide && styles.line}>
        <Touchable
          label={`${setName}, ${number}. Search this set`}
          onPress={() => searchBy({field: 'set', values: [setCode], names: {[setCode]: setName}})}
          style={[styles.line, isWide && styles.grow]}>
          <SetIcon icon={card.setIcon} rarity={card.rarity} size={24} />
          <View style={styles.shrink}>
            <AppText variant="label" tone="accent">
              {setName}
            </AppText>
            <AppText variant="caption">{number}</AppText>
          </View>
        </Touchable>
        {artist && (
          <Touchable
            label={`Illustrated by ${artist}. Search this artist`}
            onPress={() => searchBy({field: 'artist', values: [artist]})}
            style={[styles.line, isWide && styles.artist]}>
            <Icon name="brush" size={20} />
            <View style={styles.shrink}>
              <AppText variant="label" tone="accent">
                {artist}
              </AppText>
              <AppText variant="caption">Artist</AppText>
            </View>
          </Touchable>
        )}
      </View>
      <OwnedLine oracleId={card.oracleId} />
    </View>
  );
};

const styles = StyleSheet.create({
  title: {gap: space.xs},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  grow: {flex: 1},
  artist: {maxWidth: '44%'},
  shrink: {flexShrink: 1},
});

export default CardTitle;
