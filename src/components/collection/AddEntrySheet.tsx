import type {AddSheetProps} from '../add/AddSheetHost';

const AddEntrySheet = (_: AddSheetProps) => null;

export default AddEntrySheet;
