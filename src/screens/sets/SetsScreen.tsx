const SetsScreen = () => null;

export default SetsScreen;
