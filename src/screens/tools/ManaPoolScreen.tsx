const ManaPoolScreen = () => null;

export default ManaPoolScreen;
