import type {ReactNode} from 'react';
import {View} from 'react-native';
import {filterOf, type Draft} from '../../../domain/filterDraft';
import {filterSentence} from '../../../domain/filterWords';
import type {SetMode} from '../../../domain/search/query';
import {makeStyles, radius, space} from '../../../theme';
import Segmented from '../../Segmented';
import SymbolText from '../../symbols/SymbolText';
import NumberCondition from './NumberCondition';
import SetCondition from './SetCondition';

const MODE_HINTS: Record<SetMode, string> = {
  exact: 'Finds cards with what you choose and nothing else',
  atLeast: 'Finds cards with all that you choose, maybe more',
  exclude: 'Leaves out cards with anything that you choose',
  anyOf: 'Finds cards with one or more of what you choose',
  within: 'Finds cards that fit the colours you choose, as for a commander',
};

const OWNERSHIP = [
  {value: null, label: 'All cards'},
  {value: true, label: 'Owned'},
  {value: false, label: 'Not owned'},
];

interface Props {
  draft: Draft;
  onChange: (draft: Draft) => void;
}

const controlsFor = ({draft, onChange}: Props): ReactNode => {
  if (draft.field === 'owned') {
    return (
      <Segmented
        label="Ownership"
        options={OWNERSHIP}
        value={draft.value}
        onChange={value => onChange({...draft, value})}
      />
    );
  }
  return 'op' in draft ? (
    <NumberCondition draft={draft} onChange={onChange} />
  ) : (
    <SetCondition filter={draft} onChange={onChange} />
  );
};

/** The controls of one condition, over a sentence that says what it will do. */
const Condition = (props: Props) => {
  const styles = useStyles();
  const {draft} = props;
  const filter = filterOf(draft);
  const hint = 'mode' in draft ? MODE_HINTS[draft.mode] : 'Leaves no card out yet';
  return (
    <>
      {controlsFor(props)}
      <View aria-live="polite" style={[styles.sentence, filter && styles.inForce]}>
        <SymbolText
          variant="secondary"
          tone={filter ? 'text' : 'secondaryText'}
          text={filter ? filterSentence(filter) : hint}
        />
      </View>
    </>
  );
};

const useStyles = makeStyles(colors => ({
  sentence: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  inForce: {backgroundColor: colors.accentTint},
}));

export default Condition;
