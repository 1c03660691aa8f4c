import {copiesTyped, type GroupDraft} from '../../domain/entryDraft';
import {makeStyles, radius, typeScale} from '../../theme';
import Input from '../Input';
import Stepper from '../Stepper';

interface Props {
  /** Names the box. */
  label: string;
  /** Names what the buttons add and take. */
  unit: string;
  group: GroupDraft;
  min: number;
  onStep: (step: 1 | -1) => void;
  onType: (typed: string) => void;
}

/** A number of copies, stepped or typed. */
const CopiesBox = ({label, unit, group, min, onStep, onType}: Props) => (
  <Stepper label={unit} value={copiesTyped(group)} min={min} onStep={onStep}>
    <Input
      label={label}
      value={group.typed}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      onChangeText={onType}
      style={useStyles().box}
    />
  </Stepper>
);

const useStyles = makeStyles(colors => ({
  box: {
    ...typeScale.heading,
    width: 60,
    textAlign: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
}));

export default CopiesBox;
