import {useState} from 'react';
import EmptyState from '../../components/EmptyState';
import HeaderActions from '../../components/HeaderActions';
import IconButton from '../../components/IconButton';
import Loaded from '../../components/Loaded';
import ShareWishlistSheet from '../../components/wishlists/ShareWishlistSheet';
import WishlistContents from '../../components/wishlists/WishlistContents';
import WishlistDialog from '../../components/wishlists/WishlistDialog';
import {useWishlist, wishlistEdits} from '../../hooks/useWishlists';
import type {ScreenProps} from '../../navigation/routes';

const WishlistScreen = ({route}: ScreenProps<'Wishlist'>) => {
  const {wishlistId} = route.params;
  const [overlay, setOverlay] = useState<'rename' | 'share' | null>(null);
  const handleClosed = (): void => setOverlay(null);
  return (
    <Loaded query={useWishlist(wishlistId)}>
      {list =>
        list ? (
          <>
            <HeaderActions title={list.name}>
              <IconButton
                label="Rename"
                icon="pencil-outline"
                onPress={() => setOverlay('rename')}
              />
              <IconButton label="Share" icon="share-variant" onPress={() => setOverlay('share')} />
            </HeaderActions>
            <WishlistContents list={list} />
            {overlay === 'rename' && (
              <WishlistDialog
                name={list.name}
                onSave={name => wishlistEdits.rename(wishlistId, name)}
                onClosed={handleClosed}
              />
            )}
            {overlay === 'share' && (
              <ShareWishlistSheet wishlistId={wishlistId} onClosed={handleClosed} />
            )}
          </>
        ) : (
          <EmptyState icon="delete-outline" title="This wishlist has been deleted" />
        )
      }
    </Loaded>
  );
};

export default WishlistScreen;
