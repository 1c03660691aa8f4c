import {MODE_NAMES} from '../../domain/filterWords';
import type {SetMode} from '../../domain/search/query';
import Segmented from '../Segmented';

interface Props<Mode> {
  label: string;
  modes: readonly Mode[];
  value: Mode;
  onChange: (mode: Mode) => void;
}

/** Chooses how a filter's values are compared: exact, at least, exclude and so on. */
const ModeSwitch = <Mode extends SetMode>({modes, ...rest}: Props<Mode>) => (
  <Segmented options={modes.map(mode => ({value: mode, label: MODE_NAMES[mode]}))} {...rest} />
);

export default ModeSwitch;
