import {useState} from 'react';
import {StyleSheet} from 'react-native';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import RuleHits from '../../components/rules/RuleHits';
import RulesPageView from '../../components/rules/RulesPageView';
import SearchField from '../../components/SearchField';
import Toolbar from '../../components/Toolbar';
import {typedRuleNumber} from '../../domain/rules';
import {useRulesPage} from '../../hooks/useRules';
import type {ScreenProps} from '../../navigation/routes';

const RulesScreen = ({navigation, route}: ScreenProps<'Rules'>) => {
  const target = route.params?.number ?? null;
  const page = useRulesPage(target);
  const [text, setText] = useState('');
  const handleOpen = (number: string): void => navigation.push('Rules', {number});
  const handleSubmit = (): void => {
    const number = typedRuleNumber(text);
    if (number) {
      handleOpen(number);
    }
  };

  return (
    <>
      <Toolbar>
        <SearchField
          label="Search rules or enter a number"
          value={text}
          onChangeText={setText}
          onSubmitEditing={handleSubmit}
          style={styles.field}
        />
      </Toolbar>
      {text.trim() !== '' ? (
        <RuleHits text={text} onOpen={handleOpen} />
      ) : (
        <Loaded query={page}>
          {found =>
            found ? (
              <RulesPageView key={target} page={found} target={target} onOpen={handleOpen} />
            ) : (
              <EmptyState
                icon="book-off-outline"
                title={`There is no rule ${target}`}
                hint="Search by its words instead."
              />
            )
          }
        </Loaded>
      )}
    </>
  );
};

const styles = StyleSheet.create({field: {flex: 1}});

export default RulesScreen;
