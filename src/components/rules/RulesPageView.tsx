import type {FlashListRef} from '@shopify/flash-list';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import type {RulesPage} from '../../database/catalogue/rules';
import {ruleHeading, type Rule} from '../../domain/rules';
import {dayInWords} from '../../domain/wording';
import {useCatalogueFacts} from '../../hooks/useCatalogue';
import {space} from '../../theme';
import AppText from '../AppText';
import CardStack from '../CardStack';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import EmptyState from '../EmptyState';
import RuleCard from './RuleCard';

interface Props {
  page: RulesPage;
  target: string | null;
  onOpen: (number: string) => void;
}

const RulesPageView = ({page: {trail, rules}, target, onOpen}: Props) => {
  const list = useRef<FlashListRef<Rule>>(null);
  const rulesDate = useCatalogueFacts().data?.rulesDate;
  const current = trail[trail.length - 1];

  const handleLoad = (): void => {
    const index = rules.findIndex(rule => rule.number === target);
    if (index > 0) {
      void list.current?.scrollToIndex({index, viewOffset: -space.xl, animated: false});
    }
  };

  return (
    <CardStack
      ref={list}
      data={rules}
      keyExtractor={rule => rule.number}
      getItemType={rule => String(rule.isBranch)}
      onLoad={handleLoad}
      renderItem={({item}) => (
        <RuleCard rule={item} isTarget={item.number === target} onOpen={onOpen} />
      )}
      ListEmptyComponent={
        <EmptyState icon="book-off-outline" title="This card database has no rules" />
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <ChipGroup>
            {trail.slice(0, -1).map(rule => (
              <Chip
                key={rule.number}
                label={ruleHeading(rule)}
                onPress={() => onOpen(rule.number)}
              />
            ))}
          </ChipGroup>
          <AppText variant="title" role="heading">
            {current ? ruleHeading(current) : 'Comprehensive Rules'}
          </AppText>
          {!!current?.body && <AppText variant="rules">{current.body}</AppText>}
          {!current && !!rulesDate && (
            <AppText variant="secondary">{`Effective ${dayInWords(rulesDate)}`}</AppText>
          )}
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({header: {gap: space.xs, marginBottom: space.m}});

export default RulesPageView;
