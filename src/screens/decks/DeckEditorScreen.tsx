const DeckEditorScreen = () => null;

export default DeckEditorScreen;
