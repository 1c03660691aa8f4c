const RandomCardScreen = () => null;

export default RandomCardScreen;
