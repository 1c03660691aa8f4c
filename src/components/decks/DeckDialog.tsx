import {useState} from 'react';
import type {DeckFields} from '../../database/decks';
import {CASUAL} from '../../domain/deckChecks';
import {deckNameSchema} from '../../domain/records';
import NameDialog from '../NameDialog';
import FormatPicker from './FormatPicker';

interface Props {
  /** Left out for a new deck. */
  deck?: DeckFields;
  onSave: (fields: DeckFields) => Promise<unknown>;
  onClosed: (savedName: string | null) => void;
}

const DeckDialog = ({deck, onSave, onClosed}: Props) => {
  const [format, setFormat] = useState(deck?.format ?? CASUAL);
  return (
    <NameDialog
      title={deck ? 'Edit deck' : 'New deck'}
      confirmLabel={deck ? 'Save' : 'Create'}
      initialName={deck?.name}
      schema={deckNameSchema}
      onSave={name => onSave({name, format})}
      onClosed={onClosed}>
      <FormatPicker value={format} onChange={setFormat} />
    </NameDialog>
  );
};

export default DeckDialog;
