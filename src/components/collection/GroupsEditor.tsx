import {View} from 'react-native';
import {
  copiesTyped,
  quantityProblem,
  totalTyped,
  withCopiesStepped,
  withGroupChanged,
  type GroupDraft,
} from '../../domain/entryDraft';
import {byTagName, type Tag} from '../../domain/tags';
import {ask} from '../../stores/question';
import {makeStyles, radius, space} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Stepper from '../Stepper';
import Touchable from '../Touchable';
import CopiesBox from './CopiesBox';
import TagBadge from './TagBadge';

interface Props {
  groups: GroupDraft[];
  tags: readonly Tag[];
  /** The group whose tags are being chosen. */
  active: number;
  onActivate: (index: number) => void;
  onChange: (change: (groups: GroupDraft[]) => GroupDraft[]) => void;
}

/** The quantity and, once copies differ in their tags, a row for each group of them. */
const GroupsEditor = ({groups, tags, active, onActivate, onChange}: Props) => {
  const styles = useStyles();
  const problem = quantityProblem(groups);
  const tagsOf = (group: GroupDraft): Tag[] =>
    tags.filter(tag => group.tagIds.includes(tag.id)).sort(byTagName);
  const nameOf = (group: GroupDraft): string =>
    tagsOf(group)
      .map(tag => tag.name)
      .join(' + ') || 'No tags';
  const boxOf = (at: number) => ({
    group: groups[at]!,
    onStep: (step: number) => onChange(now => withCopiesStepped(now, at, step)),
    onType: (typed: string) => onChange(now => withGroupChanged(now, at, () => ({typed}))),
  });

  const handleTotalStep = async (step: 1 | -1): Promise<void> => {
    const choices = groups
      .map((group, value) => ({label: `${nameOf(group)} ×${copiesTyped(group)}`, value}))
      .filter(({value}) => copiesTyped(groups[value]!) + step >= 0)
      .filter(({label}, index, all) => all.findIndex(other => other.label === label) === index);
    const at = await ask({title: step < 0 ? 'Remove which copy?' : 'Add a copy where?', choices});
    if (at !== null) {
      boxOf(at).onStep(step);
    }
  };

  return (
    <View style={styles.editor}>
      <View style={styles.line}>
        <AppText style={styles.grow}>Quantity</AppText>
        {groups.length === 1 ? (
          <CopiesBox label="Quantity" unit="copy" min={1} {...boxOf(0)} />
        ) : (
          <Stepper label="copy" value={totalTyped(groups)} min={1} onStep={handleTotalStep} />
        )}
      </View>
      {groups.length > 1 &&
        groups.map((group, at) => (
          <View key={at} style={[styles.line, styles.group, at === active && styles.active]}>
            <Touchable
              role="radio"
              label={`Choose tags for group ${at + 1}: ${nameOf(group)}`}
              aria-checked={at === active}
              disabled={at !== active && copiesTyped(group) === 0}
              onPress={() => onActivate(at)}
              style={[styles.line, styles.grow]}>
              <Icon
                name={at === active ? 'radiobox-marked' : 'radiobox-blank'}
                size={20}
                tone={at === active ? 'accent' : 'secondaryText'}
              />
              <View style={styles.badges}>
                {tagsOf(group).map(tag => (
                  <TagBadge key={tag.id} label={tag.name} color={tag.color} />
                ))}
                {tagsOf(group).length === 0 && <AppText variant="secondary">No tags</AppText>}
              </View>
            </Touchable>
            <CopiesBox
              label={`Copies in group ${at + 1}`}
              unit={`in group ${at + 1}`}
              min={0}
              {...boxOf(at)}
            />
          </View>
        ))}
      {problem !== null && (
        <AppText variant="secondary" tone="danger" role="alert">
          {problem}
        </AppText>
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  editor: {gap: space.s},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  grow: {flex: 1},
  group: {
    paddingLeft: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  active: {borderColor: colors.accent},
  badges: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
}));

export default GroupsEditor;
