const MoreTabScreen = () => null;

export default MoreTabScreen;
