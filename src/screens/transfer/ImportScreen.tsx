const ImportScreen = () => null;

export default ImportScreen;
