interface Props {
  wishlistId: string;
  onClosed: () => void;
}

const ShareWishlistSheet = (_: Props) => null;

export default ShareWishlistSheet;
