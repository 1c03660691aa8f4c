const WishlistScreen = () => null;

export default WishlistScreen;
