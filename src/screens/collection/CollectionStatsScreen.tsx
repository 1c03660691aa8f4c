const CollectionStatsScreen = () => null;

export default CollectionStatsScreen;
