import type {AddSheetProps} from '../add/AddSheetHost';

const AddToDeckSheet = (_: AddSheetProps) => null;

export default AddToDeckSheet;
