const TagsScreen = () => null;

export default TagsScreen;
