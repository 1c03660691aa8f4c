import {StyleSheet, View} from 'react-native';
import type {SortKey} from '../../domain/search/query';
import {changeSearch, useSearch} from '../../stores/search';
import {space} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';
import Segmented from '../Segmented';
import Sheet from '../Sheet';
import SwitchRow from '../SwitchRow';
import Touchable from '../Touchable';
import {useSheet} from '../useSheet';

export const SORTS: Record<SortKey, {name: string; forwards: string; backwards: string}> = {
  relevance: {name: 'Relevance', forwards: 'Best first', backwards: 'Best last'},
  name: {name: 'Name', forwards: 'A to Z', backwards: 'Z to A'},
  manaValue: {name: 'Mana value', forwards: 'Lowest first', backwards: 'Highest first'},
  price: {name: 'Price', forwards: 'Cheapest first', backwards: 'Priciest first'},
  newest: {name: 'Newest', forwards: 'Newest first', backwards: 'Oldest first'},
};

interface Props {
  onClosed: () => void;
}

/** How the results are ordered, and whether extras are among them. Changes show at once. */
const SortSheet = ({onClosed}: Props) => {
  const sheet = useSheet();
  const {sort, descending, extras} = useSearch();
  return (
    <Sheet
      control={sheet}
      title="Sort and show"
      onClosed={onClosed}
      footer={<Button label="Done" onPress={sheet.close} style={styles.grow} />}>
      <View role="radiogroup" aria-label="Sort by">
        {(Object.keys(SORTS) as SortKey[]).map(key => (
          <Touchable
            key={key}
            role="radio"
            label={SORTS[key].name}
            aria-checked={key === sort}
            onPress={() => key !== sort && changeSearch({sort: key, descending: false})}
            style={styles.option}>
            <Icon
              name={key === sort ? 'radiobox-marked' : 'radiobox-blank'}
              tone={key === sort ? 'accent' : 'secondaryText'}
            />
            <AppText>{SORTS[key].name}</AppText>
          </Touchable>
        ))}
      </View>
      <Segmented
        label="Direction"
        options={[
          {value: false, label: SORTS[sort].forwards},
          {value: true, label: SORTS[sort].backwards},
        ]}
        value={descending}
        onChange={value => changeSearch({descending: value})}
      />
      <SwitchRow
        label="Include tokens and extras"
        hint="Tokens, emblems, art cards and inserts"
        value={extras}
        onChange={value => changeSearch({extras: value})}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grow: {flexGrow: 1},
  option: {flexDirection: 'row', alignItems: 'center', gap: space.m},
});

export default SortSheet;
