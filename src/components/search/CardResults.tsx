import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SearchQuery} from '../../domain/search/query';
import {countOf} from '../../domain/wording';
import {useCardSearch} from '../../hooks/useCardSearch';
import {space} from '../../theme';
import AppText from '../AppText';
import Failure from '../Failure';
import {usePagePadding} from '../pagePadding';
import NoResults from './NoResults';
import ResultList, {type ResultListOptions} from './ResultList';

interface Props extends ResultListOptions {
  query: SearchQuery;
  /** Given, a search without results offers near names and filters to drop. */
  onChangeQuery?: (query: SearchQuery) => void;
  /** Controls beside the count. */
  tools?: ReactNode;
}

/** The cards that a search finds, as an endless list under their count. */
const CardResults = ({query, onChangeQuery, tools, ...options}: Props) => {
  const {found, isBehind, error, loadMore, retry} = useCardSearch(query);
  const {paddingHorizontal} = usePagePadding();

  const body = (): ReactNode => {
    if (error) {
      return <Failure title="The search failed" error={error} onRetry={retry} />;
    }
    if (found?.count === 0) {
      return <NoResults query={found.query} onChangeQuery={onChangeQuery} />;
    }
    return (
      found && <ResultList found={found} isBehind={isBehind} onEndNear={loadMore} {...options} />
    );
  };

  return (
    <View testID="card-results" aria-busy={isBehind} style={styles.grow}>
      <View style={[styles.bar, {paddingHorizontal}]}>
        <AppText testID="result-count" variant="label" aria-live="polite" style={styles.count}>
          {found && !error ? countOf(found.count, 'card') : ''}
        </AppText>
        {tools}
      </View>
      {body()}
    </View>
  );
};

const styles = StyleSheet.create({
  grow: {flex: 1},
  bar: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  count: {flexGrow: 1, paddingVertical: space.s},
});

export default CardResults;
