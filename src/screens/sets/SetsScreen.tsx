import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import CardStack from '../../components/CardStack';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import SearchField from '../../components/SearchField';
import SectionHeading from '../../components/SectionHeading';
import SetIcon from '../../components/symbols/SetIcon';
import TileRow from '../../components/TileRow';
import Toolbar from '../../components/Toolbar';
import {setFinder, setSummary, setTypesOf, type CardSet} from '../../domain/sets';
import {countOf, sentenceCase} from '../../domain/wording';
import {useSets} from '../../hooks/useSets';
import type {ScreenProps} from '../../navigation/routes';

type Item = CardSet | {heading: string; count: number};

const SetsScreen = ({navigation}: ScreenProps<'Sets'>) => {
  const sets = useSets();
  const [text, setText] = useState('');
  const [chosenType, setChosenType] = useState<string | null>(null);
  const types = useMemo(() => setTypesOf(sets.data ?? []), [sets.data]);
  const find = useMemo(() => setFinder(sets.data ?? []), [sets.data]);

  const found = find(text);
  const items = (chosenType ? [chosenType] : types).flatMap((type): Item[] => {
    const group = found.filter(set => set.setType === type);
    return group.length > 0 ? [{heading: sentenceCase(type), count: group.length}, ...group] : [];
  });

  return (
    <>
      <Toolbar
        below={
          <ChipGroup scrolls>
            {[null, ...types].map(type => (
              <Chip
                key={type}
                label={type ? sentenceCase(type) : 'All types'}
                selected={type === chosenType}
                onPress={() => setChosenType(type === chosenType ? null : type)}
              />
            ))}
          </ChipGroup>
        }>
        <SearchField label="Search sets" value={text} onChangeText={setText} style={styles.field} />
      </Toolbar>
      <Loaded query={sets}>
        {() => (
          <CardStack
            scrollKey={`${chosenType} ${text}`}
            data={items}
            keyExtractor={item => ('code' in item ? item.code : item.heading)}
            getItemType={item => ('code' in item ? 'set' : 'heading')}
            ListEmptyComponent={
              <EmptyState
                icon="magnify"
                title="No set matches"
                hint="Try fewer words, or all types."
              />
            }
            renderItem={({item}) =>
              'code' in item ? (
                <TileRow
                  emblem={<SetIcon icon={item.icon} size={28} />}
                  title={item.name}
                  subtitle={setSummary(item)}
                  onPress={() => navigation.navigate('SetCards', {code: item.code})}
                />
              ) : (
                <SectionHeading title={item.heading} detail={countOf(item.count, 'set')} />
              )
            }
          />
        )}
      </Loaded>
    </>
  );
};

const styles = StyleSheet.create({field: {flex: 1}});

export default SetsScreen;
