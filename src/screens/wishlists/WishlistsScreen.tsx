import {useState} from 'react';
import EmptyState from '../../components/EmptyState';
import FloatingButton from '../../components/FloatingButton';
import ListShelf from '../../components/ListShelf';
import Loaded from '../../components/Loaded';
import WishlistDialog from '../../components/wishlists/WishlistDialog';
import {wishlistSummary} from '../../components/wishlists/wishlistWords';
import {useFreshPrices} from '../../hooks/useFreshPrices';
import {useWantedCardIds, useWishlists, wishlistEdits} from '../../hooks/useWishlists';
import type {ScreenProps} from '../../navigation/routes';

const WishlistsScreen = ({navigation}: ScreenProps<'Wishlists'>) => {
  const [isNaming, setNaming] = useState(false);
  useFreshPrices(useWantedCardIds());
  return (
    <>
      <Loaded query={useWishlists()}>
        {lists => (
          <ListShelf
            lists={lists}
            icon="star"
            summarize={wishlistSummary}
            onOpen={wishlistId => navigation.navigate('Wishlist', {wishlistId})}
            onDiscard={wishlistEdits.discard}
            empty={
              <EmptyState
                icon="star-outline"
                title="No wishlists yet"
                hint="Start one with the plus button to see what the cards you want would cost."
              />
            }
          />
        )}
      </Loaded>
      <FloatingButton label="New wishlist" icon="plus" onPress={() => setNaming(true)} />
      {isNaming && (
        <WishlistDialog onSave={wishlistEdits.create} onClosed={() => setNaming(false)} />
      )}
    </>
  );
};

export default WishlistsScreen;
