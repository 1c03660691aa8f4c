import {useState} from 'react';
import {View} from 'react-native';
import {CASUAL} from '../../domain/deckChecks';
import {formatName} from '../../domain/legality';
import {useFormats} from '../../hooks/useCatalogue';
import AppText from '../AppText';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';

const POPULAR = 8;

interface Props {
  value: string;
  onChange: (format: string) => void;
}

const FormatPicker = ({value, onChange}: Props) => {
  const formats = [CASUAL, ...(useFormats().data ?? [])];
  const [showsAll, setShowsAll] = useState(false);
  const shown = new Set([...(showsAll ? formats : formats.slice(0, POPULAR)), value]);
  return (
    <View role="group" aria-label="Format">
      <AppText variant="label">Format</AppText>
      <ChipGroup>
        {[...shown].map(format => (
          <Chip
            key={format}
            label={formatName(format)}
            selected={format === value}
            onPress={() => onChange(format)}
          />
        ))}
        {shown.size < formats.length && (
          <Chip
            label="More formats"
            trailingIcon="chevron-down"
            onPress={() => setShowsAll(true)}
          />
        )}
      </ChipGroup>
    </View>
  );
};

export default FormatPicker;
