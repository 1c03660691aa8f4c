import {View, type LayoutChangeEvent} from 'react-native';
import {
  blankDraft,
  draftAfter,
  filterOf,
  filtersOf,
  problemOf,
  type Draft,
  type FilterField,
} from '../../../domain/filterDraft';
import {FIELD_NAMES, filterSentence} from '../../../domain/filterWords';
import {makeStyles, space, TOUCH_TARGET} from '../../../theme';
import AppText from '../../AppText';
import Button from '../../Button';
import Icon from '../../Icon';
import IconButton from '../../IconButton';
import SectionHeading from '../../SectionHeading';
import SymbolText from '../../symbols/SymbolText';
import Touchable from '../../Touchable';
import Condition from './Condition';

interface Props {
  field: FilterField;
  /** This field's conditions. */
  drafts: readonly Draft[];
  isOpen: boolean;
  onToggle: () => void;
  onChange: (drafts: Draft[]) => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** One field of the Filters sheet. Folded, it says what it does; open, it can be changed. */
const FieldSection = ({field, drafts, isOpen, onToggle, onChange, onLayout}: Props) => {
  const styles = useStyles();
  const name = FIELD_NAMES[field];
  const shown = drafts.length > 0 ? drafts : [blankDraft(field)];
  const last = shown[shown.length - 1]!;
  const problem = drafts.map(problemOf).find(Boolean);
  const summary = problem ?? filtersOf(drafts).map(filterSentence).join('. ');

  return (
    <View role="group" aria-label={name} onLayout={onLayout} style={styles.section}>
      <View style={styles.row}>
        <Touchable
          label={summary ? `${name}: ${summary}` : name}
          aria-expanded={isOpen}
          onPress={onToggle}
          style={styles.header}>
          <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} size={20} />
          <View style={styles.grow}>
            <AppText variant="heading">{name}</AppText>
            {!isOpen && summary !== '' && (
              <SymbolText variant="secondary" tone={problem ? 'danger' : 'accent'} text={summary} />
            )}
          </View>
        </Touchable>
        {summary !== '' && (
          <Button
            label="Clear"
            spokenLabel={`Clear ${name}`}
            kind="plain"
            onPress={() => onChange([])}
          />
        )}
      </View>
      {isOpen && (
        <View style={styles.body}>
          {shown.map((draft, index) => (
            <View key={index} testID="condition" style={styles.condition}>
              {index > 0 && (
                <View style={styles.link}>
                  <SectionHeading title="And" style={styles.grow} />
                  <IconButton
                    label="Remove this condition"
                    icon="close"
                    size={20}
                    tone="secondaryText"
                    onPress={() => onChange(shown.filter(other => other !== draft))}
                  />
                </View>
              )}
              <Condition
                draft={draft}
                onChange={next => onChange(shown.map(other => (other === draft ? next : other)))}
              />
            </View>
          ))}
          {last.field !== 'owned' && filterOf(last) && (
            <Button
              label={'mode' in last && last.mode !== 'exclude' ? 'But not…' : 'And also…'}
              icon="plus"
              kind="plain"
              style={styles.add}
              onPress={() => onChange([...shown, draftAfter(last)])}
            />
          )}
        </View>
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  section: {borderBottomWidth: 1, borderBottomColor: colors.divider},
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: space.s},
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: TOUCH_TARGET + space.xs,
    paddingLeft: space.m,
    paddingVertical: space.s,
  },
  grow: {flex: 1},
  body: {paddingHorizontal: space.l, paddingBottom: space.m},
  condition: {gap: space.s},
  link: {flexDirection: 'row', alignItems: 'center', marginBottom: -space.s},
  add: {alignSelf: 'flex-start', marginBottom: -space.s},
}));

export default FieldSection;
