import {useNavigation} from '@react-navigation/native';
import type {Copies, ShownEntry} from '../../domain/collection';
import {copiesIn} from '../../domain/tagGroups';
import type {Tag} from '../../domain/tags';
import {countOf} from '../../domain/wording';
import {collectionEdits} from '../../hooks/useCollection';
import {showToast} from '../../stores/toast';
import IconButton from '../IconButton';
import Notice from '../Notice';
import {useSheet} from '../useSheet';
import EntrySheet from './EntrySheet';

interface Props {
  /** As it was when tapped. Saving checks that it still is. */
  entry: ShownEntry;
  onDelete: (entry: ShownEntry) => void;
  onClosed: () => void;
}

const EditEntrySheet = ({entry, onDelete, onClosed}: Props) => {
  const sheet = useSheet();
  const navigation = useNavigation();
  const shown = countOf(copiesIn(entry.groups), 'copy', 'copies');
  const others = copiesIn(entry.hidden);

  const handleSave = async (copies: Copies, tags: Tag[]): Promise<void> => {
    const saved = await collectionEdits.edit(entry, copies, tags);
    const held = copiesIn(saved.groups);
    if (saved.id !== entry.id && held > copiesIn(copies.groups)) {
      showToast({message: `Merged with an equal entry, which now has ${held} copies`});
    }
  };
  const handleOpenCard = (): void =>
    sheet.close(() => navigation.navigate('Card', {cardId: entry.cardId, picked: true}));

  return (
    <EntrySheet
      control={sheet}
      title="Edit entry"
      saveLabel="Save"
      initial={entry}
      onSave={handleSave}
      onClosed={onClosed}
      notice={
        others > 0 && (
          <Notice
            text={`This changes only the ${shown} that the tag filter shows, not your ${countOf(others, 'other copy', 'other copies')}.`}
          />
        )
      }
      actions={
        <>
          {entry.card.setCode !== '' && (
            <IconButton label="View card" icon="card-text-outline" onPress={handleOpenCard} />
          )}
          <IconButton
            label={`Delete ${shown}`}
            icon="delete-outline"
            tone="danger"
            onPress={() => sheet.close(() => onDelete(entry))}
          />
        </>
      }
    />
  );
};

export default EditEntrySheet;
