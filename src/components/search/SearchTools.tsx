import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSearch} from '../../stores/search';
import {space} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import HelpSheet from './HelpSheet';
import HistorySheet from './HistorySheet';
import SaveSearchDialog from './SaveSearchDialog';
import SortSheet, {SORTS} from './SortSheet';

/** The buttons beside the result count, and what they open. */
const SearchTools = () => {
  const {name, forwards, backwards} = SORTS[useSearch(query => query.sort)];
  const descending = useSearch(query => query.descending);
  const [open, setOpen] = useState<'sort' | 'history' | 'save' | 'help' | null>(null);
  const handleClosed = (): void => setOpen(null);
  return (
    <View style={styles.tools}>
      <Touchable
        label={`Sort: ${name}, ${descending ? backwards : forwards}`}
        onPress={() => setOpen('sort')}
        style={styles.sort}>
        <Icon name={descending ? 'sort-descending' : 'sort-ascending'} size={20} tone="accent" />
        <AppText variant="label" tone="accent">
          {name}
        </AppText>
      </Touchable>
      <IconButton
        label="Saved and recent searches"
        icon="bookmark-outline"
        size={22}
        onPress={() => setOpen('history')}
      />
      <IconButton
        label="How to search"
        icon="help-circle-outline"
        size={22}
        onPress={() => setOpen('help')}
      />
      {open === 'sort' && <SortSheet onClosed={handleClosed} />}
      {open === 'history' && (
        <HistorySheet onSaveCurrent={() => setOpen('save')} onClosed={handleClosed} />
      )}
      {open === 'save' && <SaveSearchDialog onClosed={handleClosed} />}
      {open === 'help' && <HelpSheet onClosed={handleClosed} />}
    </View>
  );
};

const styles = StyleSheet.create({
  tools: {flexDirection: 'row', alignItems: 'center', marginRight: -space.s},
  sort: {flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.s},
});

export default memo(SearchTools);
