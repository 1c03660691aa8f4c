import {StyleSheet, View} from 'react-native';
import {searchLabel} from '../../domain/filterWords';
import type {SearchQuery} from '../../domain/search/query';
import {replaceSearch, useSearch} from '../../stores/search';
import {clearRecentSearches, deleteSavedSearch, useSearchHistory} from '../../stores/searchHistory';
import {askToDestroy} from '../../stores/question';
import {space} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import IconButton from '../IconButton';
import MenuRow from '../MenuRow';
import SectionHeading from '../SectionHeading';
import Sheet from '../Sheet';
import {useSheet} from '../useSheet';

interface Props {
  /** Asks for a name, once the sheet has gone. */
  onSaveCurrent: () => void;
  onClosed: () => void;
}

const HistorySheet = ({onSaveCurrent, onClosed}: Props) => {
  const sheet = useSheet();
  const {recent, saved} = useSearchHistory();
  const canSave = useSearch(query => searchLabel(query) !== '');

  const handleRun = (query: SearchQuery): void => {
    replaceSearch(query);
    sheet.close();
  };
  const handleDelete = async (name: string): Promise<void> => {
    if (await askToDestroy(`Delete “${name}”?`, 'The saved search will be gone.', 'Delete')) {
      deleteSavedSearch(name);
    }
  };

  return (
    <Sheet
      control={sheet}
      title="Your searches"
      size="tall"
      flush
      onClosed={onClosed}
      footer={
        <Button
          label="Save this search"
          icon="bookmark-plus-outline"
          disabled={!canSave}
          onPress={() => sheet.close(onSaveCurrent)}
          style={styles.grow}
        />
      }>
      <View style={styles.heading}>
        <SectionHeading title="Saved" />
      </View>
      {saved.length === 0 && (
        <AppText variant="secondary" style={styles.empty}>
          Save a search to run it again with one tap.
        </AppText>
      )}
      {saved.map(({name, query}) => (
        <View key={name} style={styles.row}>
          <View style={styles.grow}>
            <MenuRow
              icon="bookmark"
              symbols
              title={name}
              subtitle={searchLabel(query) === name ? undefined : searchLabel(query)}
              trailing={null}
              onPress={() => handleRun(query)}
            />
          </View>
          <IconButton
            label={`Delete ${name}`}
            icon="delete-outline"
            tone="secondaryText"
            onPress={() => handleDelete(name)}
          />
        </View>
      ))}
      <View style={[styles.row, styles.heading]}>
        <SectionHeading title="Recent" style={styles.grow} />
        {recent.length > 0 && (
          <Button
            label="Clear"
            spokenLabel="Clear recent searches"
            kind="plain"
            onPress={clearRecentSearches}
          />
        )}
      </View>
      {recent.length === 0 && (
        <AppText variant="secondary" style={styles.empty}>
          Searches that you use will be listed here.
        </AppText>
      )}
      {recent.map((query, index) => (
        <MenuRow
          key={index}
          icon="history"
          symbols
          title={searchLabel(query)}
          trailing={null}
          onPress={() => handleRun(query)}
        />
      ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grow: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: space.s},
  heading: {paddingLeft: space.l, paddingTop: space.s},
  empty: {paddingHorizontal: space.l, paddingBottom: space.s},
});

export default HistorySheet;
