import AppText from '../../components/AppText';
import CardFacts, {spokenCard} from '../../components/CardFacts';
import CardStack from '../../components/CardStack';
import OwnedLine from '../../components/collection/OwnedLine';
import EmptyState from '../../components/EmptyState';
import HeaderActions from '../../components/HeaderActions';
import Loaded from '../../components/Loaded';
import SectionHeading from '../../components/SectionHeading';
import Touchable from '../../components/Touchable';
import {dollars} from '../../domain/money';
import {setSummary} from '../../domain/sets';
import {useSetPrintings, useSets} from '../../hooks/useSets';
import type {ScreenProps} from '../../navigation/routes';
import {startAdding} from '../../stores/adding';
import {makeStyles, raised, space} from '../../theme';

const SetCardsScreen = ({navigation, route}: ScreenProps<'SetCards'>) => {
  const {code} = route.params;
  const styles = useStyles();
  const set = useSets().data?.find(candidate => candidate.code === code);
  const printings = useSetPrintings(code);
  return (
    <Loaded query={printings}>
      {cards => (
        <>
          <HeaderActions title={set?.name} />
          <CardStack
            data={cards}
            keyExtractor={card => card.id}
            onEndReached={() =>
              printings.hasNextPage && printings.fetchNextPage({cancelRefetch: false})
            }
            onEndReachedThreshold={3}
            ListHeaderComponent={set && <SectionHeading title={setSummary(set)} />}
            ListEmptyComponent={
              <EmptyState icon="cards-outline" title="This set is not in the card database" />
            }
            renderItem={({item: card}) => (
              <Touchable
                label={`${card.collectorNumber}, ${spokenCard(card)}`}
                onPress={() => navigation.navigate('Card', {cardId: card.id, picked: true})}
                onLongPress={() => startAdding('menu', card.id, true)}
                style={styles.row}>
                <CardFacts
                  card={card}
                  trailing={<AppText variant="caption">{dollars(card.priceCents)}</AppText>}>
                  <OwnedLine oracleId={card.oracleId} />
                </CardFacts>
              </Touchable>
            )}
          />
        </>
      )}
    </Loaded>
  );
};

const useStyles = makeStyles(colors => ({row: {...raised(colors), padding: space.m}}));

export default SetCardsScreen;
