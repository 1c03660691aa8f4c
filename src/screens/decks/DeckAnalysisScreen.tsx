const DeckAnalysisScreen = () => null;

export default DeckAnalysisScreen;
