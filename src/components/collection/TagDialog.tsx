import {useState} from 'react';
import {tagNameSchema} from '../../domain/records';
import {draftTag, nextTagColor, type Tag} from '../../domain/tags';
import {tagEdits} from '../../hooks/useCollection';
import {useTags} from '../../hooks/useTags';
import NameDialog from '../NameDialog';
import TagSwatches from './TagSwatches';

interface Props {
  /** Left out for a new tag. */
  tag?: Tag;
  onClosed: () => void;
}

const TagDialog = ({tag, onClosed}: Props) => {
  const tags = useTags();
  const [color, setColor] = useState(() => tag?.color ?? nextTagColor(tags));
  return (
    <NameDialog
      title={tag ? 'Edit tag' : 'New tag'}
      confirmLabel={tag ? 'Save' : 'Create'}
      initialName={tag?.name}
      schema={tagNameSchema}
      onSave={name =>
        tag ? tagEdits.change(tag, {name, color}) : tagEdits.create(draftTag(name, color))
      }
      onClosed={onClosed}>
      <TagSwatches value={color} onChange={setColor} />
    </NameDialog>
  );
};

export default TagDialog;
