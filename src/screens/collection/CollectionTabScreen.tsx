const CollectionTabScreen = () => null;

export default CollectionTabScreen;
