import type {AddSheetProps} from '../add/AddSheetHost';

const AddToWishlistSheet = (_: AddSheetProps) => null;

export default AddToWishlistSheet;
