import {useState} from 'react';
import {useWishlists, wishlistEdits} from '../../hooks/useWishlists';
import type {AddSheetProps} from '../add/AddSheetHost';
import AddToListSheet from '../add/AddToListSheet';
import SwitchRow from '../SwitchRow';
import WishlistDialog from './WishlistDialog';
import {wishlistSummary} from './wishlistWords';

const AddToWishlistSheet = ({cardId, onClosed}: AddSheetProps) => {
  const [foil, setFoil] = useState(false);
  return (
    <AddToListSheet
      cardId={cardId}
      onClosed={onClosed}
      noun="wishlist"
      icon="star-outline"
      lists={useWishlists().data?.map(list => ({...list, summary: wishlistSummary(list)}))}
      onAdd={(wishlistId, quantity) => wishlistEdits.change(wishlistId, {cardId, foil, quantity})}
      renderNewList={(quantity, onNamed) => (
        <WishlistDialog
          onSave={name => wishlistEdits.create(name, [{cardId, foil, quantity}])}
          onClosed={onNamed}
        />
      )}>
      <SwitchRow label="Foil" value={foil} onChange={setFoil} />
    </AddToListSheet>
  );
};

export default AddToWishlistSheet;
