import type {Copies} from '../../domain/collection';
import {copiesIn} from '../../domain/tagGroups';
import type {Tag} from '../../domain/tags';
import {countOf} from '../../domain/wording';
import {collectionEdits, usePrintingOffer} from '../../hooks/useCollection';
import {showToast} from '../../stores/toast';
import type {AddSheetProps} from '../add/AddSheetHost';
import {useSheet} from '../useSheet';
import EntrySheet from './EntrySheet';

const save = async (copies: Copies, tags: Tag[]): Promise<void> => {
  const added = copiesIn(copies.groups);
  const held = copiesIn((await collectionEdits.add(copies, tags)).groups);
  const words = `Added ${countOf(added, 'copy', 'copies')} to your collection`;
  showToast({message: held > added ? `${words}, which makes ${held}` : words});
};

const AddEntrySheet = ({cardId, onClosed}: AddSheetProps) => {
  const sheet = useSheet();
  const offer = usePrintingOffer(cardId);
  return (
    offer && (
      <EntrySheet
        control={sheet}
        title="Add to collection"
        saveLabel="Add"
        initial={{
          cardId,
          condition: 'NM',
          foil: offer.onlyFinish === 'foil',
          groups: [{tagIds: [], copies: 1}],
        }}
        onSave={save}
        onClosed={onClosed}
      />
    )
  );
};

export default AddEntrySheet;
