import {memo} from 'react';
import {View} from 'react-native';
import {CONDITION_NAMES, type ShownEntry} from '../../domain/collection';
import {dollars} from '../../domain/money';
import {copiesIn} from '../../domain/tagGroups';
import {tagCountLabel, tagCounts, type Tag} from '../../domain/tags';
import {countOf} from '../../domain/wording';
import {makeStyles, raised, space} from '../../theme';
import AppText from '../AppText';
import Badge from '../Badge';
import CardFacts from '../CardFacts';
import Icon from '../Icon';
import Touchable from '../Touchable';
import SwipeToDelete from './SwipeToDelete';
import TagLine from './TagLine';

const READER_ACTIONS = [
  {name: 'delete', label: 'Delete'},
  {name: 'select', label: 'Select'},
];

interface Props {
  entry: ShownEntry;
  tagsById: ReadonlyMap<string, Tag>;
  /** Left out unless entries are being selected. */
  selected?: boolean;
  onEdit: (entry: ShownEntry) => void;
  onToggle: (entry: ShownEntry) => void;
  onDelete: (entry: ShownEntry) => Promise<boolean>;
}

const EntryRow = ({entry, tagsById, selected, onEdit, onToggle, onDelete}: Props) => {
  const styles = useStyles();
  const {card, condition, foil, unitCents} = entry;
  const copies = copiesIn(entry.groups);
  const held = copies + copiesIn(entry.hidden);
  const counts = tagCounts(entry.groups, tagsById);
  const value = dollars(unitCents === null ? null : unitCents * copies);
  const isSelecting = selected !== undefined;
  const spoken = [
    card.name,
    held > copies ? `${copies} of ${held} copies` : countOf(copies, 'copy', 'copies'),
    CONDITION_NAMES[condition],
    foil && 'foil',
    unitCents === null ? 'no price' : value,
    ...counts.map(count => tagCountLabel(count, copies)),
    card.setName,
  ];

  return (
    <SwipeToDelete subject={entry} enabled={!isSelecting} onDelete={() => onDelete(entry)}>
      <View style={[styles.card, selected && styles.selected]}>
        <Touchable
          testID="entry"
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={selected}
          label={spoken.filter(Boolean).join(', ')}
          accessibilityActions={isSelecting ? undefined : READER_ACTIONS}
          onAccessibilityAction={({nativeEvent}) =>
            nativeEvent.actionName === 'delete' ? onDelete(entry) : onToggle(entry)
          }
          onPress={() => (isSelecting ? onToggle(entry) : onEdit(entry))}
          onLongPress={() => onToggle(entry)}
          style={styles.row}>
          {isSelecting && (
            <Icon
              name={selected ? 'checkbox-marked-circle' : 'checkbox-blank-circle-outline'}
              tone={selected ? 'accent' : 'secondaryText'}
            />
          )}
          <CardFacts card={card}>
            <View style={styles.owned}>
              <View style={styles.tags}>
                <TagLine counts={counts} copies={copies}>
                  <AppText variant="heading">{`×${copies}`}</AppText>
                  {held > copies && <AppText variant="caption">{`of ${held}`}</AppText>}
                  <Badge label={condition} />
                  {foil && <Badge label="Foil" kind="foil" />}
                </TagLine>
              </View>
              <AppText variant="heading" tone={unitCents === null ? 'secondaryText' : 'success'}>
                {value}
              </AppText>
            </View>
          </CardFacts>
        </Touchable>
      </View>
    </SwipeToDelete>
  );
};

const useStyles = makeStyles(colors => ({
  card: raised(colors),
  selected: {backgroundColor: colors.accentTint},
  row: {flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.m},
  owned: {flexDirection: 'row', alignItems: 'flex-start', gap: space.s, marginTop: 2},
  tags: {flex: 1},
}));

export default memo(EntryRow);
