const SetCardsScreen = () => null;

export default SetCardsScreen;
