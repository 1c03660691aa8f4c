const ToolsTabScreen = () => null;

export default ToolsTabScreen;
