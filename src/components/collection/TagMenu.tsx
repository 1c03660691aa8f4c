import {useState} from 'react';
import type {TagTotals} from '../../database/collection/tagTotals';
import {countOf} from '../../domain/wording';
import {tagEdits} from '../../hooks/useCollection';
import {useTags} from '../../hooks/useTags';
import {askToDestroy} from '../../stores/question';
import {attempt} from '../../stores/toast';
import MenuRow from '../MenuRow';
import Sheet from '../Sheet';
import {useSheet} from '../useSheet';
import MergeTagSheet from './MergeTagSheet';
import TagDialog from './TagDialog';

interface Props {
  tag: TagTotals;
  onClosed: () => void;
}

/** What can be done to a tag, and the form that each choice leads to. */
const TagMenu = ({tag, onClosed}: Props) => {
  const sheet = useSheet();
  const hasOthers = useTags().length > 1;
  const [step, setStep] = useState<'menu' | 'edit' | 'merge'>('menu');

  const handleDelete = async (): Promise<void> => {
    onClosed();
    const effect =
      tag.entries === 0
        ? 'No entry has this tag.'
        : `It comes off ${countOf(tag.entries, 'entry', 'entries')}. The cards stay in your collection.`;
    if (await askToDestroy(`Delete the tag ${tag.name}?`, effect, 'Delete tag')) {
      await attempt(() => tagEdits.retire(tag));
    }
  };

  if (step === 'edit') {
    return <TagDialog tag={tag} onClosed={onClosed} />;
  }
  if (step === 'merge') {
    return <MergeTagSheet tag={tag} onClosed={onClosed} />;
  }
  return (
    <Sheet
      control={sheet}
      title={tag.name}
      onClosed={() => !sheet.afterClose.current && onClosed()}
      flush>
      <MenuRow
        icon="pencil-outline"
        title="Rename or recolour"
        onPress={() => sheet.close(() => setStep('edit'))}
      />
      <MenuRow
        icon="call-merge"
        title="Merge into another tag"
        disabled={!hasOthers}
        onPress={() => sheet.close(() => setStep('merge'))}
      />
      <MenuRow
        icon="delete-outline"
        title="Delete tag"
        destructive
        onPress={() => sheet.close(handleDelete)}
      />
    </Sheet>
  );
};

export default TagMenu;
