import {stopAdding, useAdding} from '../../stores/adding';
import AddEntrySheet from '../collection/AddEntrySheet';
import AddToDeckSheet from '../decks/AddToDeckSheet';
import AddToWishlistSheet from '../wishlists/AddToWishlistSheet';
import AddMenuSheet from './AddMenuSheet';

export interface AddSheetProps {
  /** The printing to add. */
  cardId: string;
  onClosed: () => void;
}

const SHEETS = {
  menu: AddMenuSheet,
  collection: AddEntrySheet,
  deck: AddToDeckSheet,
  wishlist: AddToWishlistSheet,
};

/** Shows the sheet that `startAdding` asked for, over any screen. */
const AddSheetHost = () => {
  const request = useAdding(state => state.request);
  if (!request) {
    return null;
  }
  const AddSheet = SHEETS[request.target];
  return <AddSheet key={request.cardId} cardId={request.cardId} onClosed={stopAdding} />;
};

export default AddSheetHost;
