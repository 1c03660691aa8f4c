import {useState} from 'react';
import {formatName} from '../../domain/legality';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import FormatPicker from '../decks/FormatPicker';
import Panel from '../Panel';
import TextField from '../TextField';

interface Props {
  value: {name: string; format: string};
  nameProblem: string | null;
  onChange: (value: Props['value']) => void;
}

/** The new deck's name and format. The formats start folded, to leave the screen to the lines. */
const DeckFields = ({value, nameProblem, onChange}: Props) => {
  const [showsFormats, setShowsFormats] = useState(false);
  return (
    <Panel>
      <TextField
        label="Deck name"
        value={value.name}
        error={nameProblem}
        onChangeText={name => onChange({...value, name})}
      />
      {showsFormats ? (
        <FormatPicker value={value.format} onChange={format => onChange({...value, format})} />
      ) : (
        <ChipGroup>
          <Chip
            label={`Format: ${formatName(value.format)}`}
            trailingIcon="chevron-down"
            onPress={() => setShowsFormats(true)}
          />
        </ChipGroup>
      )}
    </Panel>
  );
};

export default DeckFields;
