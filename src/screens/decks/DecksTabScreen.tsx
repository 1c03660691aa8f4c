const DecksTabScreen = () => null;

export default DecksTabScreen;
