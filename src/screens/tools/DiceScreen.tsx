const DiceScreen = () => null;

export default DiceScreen;
