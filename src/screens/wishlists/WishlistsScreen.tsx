const WishlistsScreen = () => null;

export default WishlistsScreen;
