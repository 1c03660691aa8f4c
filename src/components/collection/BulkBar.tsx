import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {sizeInWords, type CollectionFilter, type Selection} from '../../domain/collection';
import {dollars} from '../../domain/money';
import {collectionEdits, useTotals} from '../../hooks/useCollection';
import {askToDestroy} from '../../stores/question';
import {attempt} from '../../stores/toast';
import AppText from '../AppText';
import BottomBar from '../BottomBar';
import Icon from '../Icon';
import Touchable from '../Touchable';
import RetagSheet, {type RetagKind} from './RetagSheet';

const ACTIONS = [
  {action: 'add', label: 'Add tag', icon: 'tag-plus-outline'},
  {action: 'remove', label: 'Remove tag', icon: 'tag-minus-outline'},
  {action: 'move', label: 'Move', icon: 'tag-arrow-right-outline'},
  {action: 'delete', label: 'Delete', icon: 'delete-outline'},
] as const;

interface Props {
  filter: CollectionFilter;
  selection: Selection;
  onDone: () => void;
}

/** What is selected, and what can be done with it. */
const BulkBar = ({filter, selection, onDone}: Props) => {
  const totals = useTotals(filter, selection);
  const [kind, setKind] = useState<RetagKind | null>(null);
  const size = totals && totals.entries > 0 ? sizeInWords(totals) : null;

  const handleDelete = async (): Promise<void> => {
    const isSure = await askToDestroy(
      `Delete ${size}?`,
      'They leave your collection. Copies that the filter hides stay.',
      'Delete',
    );
    if (isSure && (await attempt(() => collectionEdits.removeSelected(filter, selection)))) {
      onDone();
    }
  };

  return (
    <BottomBar>
      <AppText variant="label" aria-live="polite" testID="selected" style={styles.summary}>
        {size ? `${size} · ${dollars(totals!.cents)}` : 'Tap entries to select them'}
      </AppText>
      {ACTIONS.map(({action, label, icon}) => {
        const tone = action === 'delete' ? 'danger' : 'accent';
        return (
          <Touchable
            key={action}
            label={label}
            disabled={size === null}
            onPress={() => (action === 'delete' ? handleDelete() : setKind(action))}
            style={styles.action}>
            <Icon name={icon} tone={tone} />
            <AppText variant="caption" tone={tone}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
      {kind !== null && (
        <RetagSheet
          kind={kind}
          filter={filter}
          selection={selection}
          onDone={onDone}
          onClosed={() => setKind(null)}
        />
      )}
    </BottomBar>
  );
};

const styles = StyleSheet.create({
  summary: {width: '100%', textAlign: 'center'},
  action: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
});

export default BulkBar;
