import {ScrollView, View} from 'react-native';
import type {SearchQuery} from '../../domain/search/query';
import {countOf} from '../../domain/wording';
import {useWaysOut} from '../../hooks/useCardSearch';
import {makeStyles, raised, space} from '../../theme';
import AppText from '../AppText';
import EmptyState from '../EmptyState';
import {usePagePadding} from '../pagePadding';
import SectionHeading from '../SectionHeading';
import SymbolText from '../symbols/SymbolText';
import Touchable from '../Touchable';

interface Props {
  query: SearchQuery;
  /** Without it there is nothing to offer. */
  onChangeQuery?: (query: SearchQuery) => void;
}

/** Says that nothing matched, and offers the smallest changes that would find something. */
const NoResults = ({query, onChangeQuery}: Props) => {
  const styles = useStyles();
  const padding = usePagePadding();
  const {data: ways, isPending} = useWaysOut(query);
  const groups = [
    {title: 'Did you mean', offers: ways ? [...ways.nearNames, ...ways.fullTerms] : []},
    {title: 'Loosen the search', offers: ways?.drops ?? []},
  ].filter(({offers}) => onChangeQuery && offers.length > 0);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={padding}>
      {groups.length > 0 ? (
        <AppText variant="listTitle">No cards match</AppText>
      ) : (
        !isPending && (
          <EmptyState
            icon="card-search-outline"
            title="No cards match"
            hint="Check the spelling, or use fewer words."
          />
        )
      )}
      {groups.map(({title, offers}) => (
        <View key={title} role="group" aria-label={title} style={styles.group}>
          <SectionHeading title={title} />
          {offers.map((offer, index) => {
            const gives = 'count' in offer ? countOf(Number(offer.count), 'card') : null;
            return (
              <Touchable
                key={index}
                label={gives ? `${offer.label}: ${gives}` : offer.label}
                onPress={() => onChangeQuery?.(offer.query)}
                style={styles.offer}>
                <SymbolText
                  tone="accent"
                  numberOfLines={3}
                  text={offer.label}
                  style={styles.label}
                />
                {gives && <AppText variant="secondary">{gives}</AppText>}
              </Touchable>
            );
          })}
        </View>
      ))}
    </ScrollView>
  );
};

const useStyles = makeStyles(colors => ({
  group: {gap: space.s, marginTop: space.xs},
  offer: {
    ...raised(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
  },
  label: {flex: 1},
}));

export default NoResults;
