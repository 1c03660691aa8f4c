const RulesScreen = () => null;

export default RulesScreen;
