const SearchTabScreen = () => null;

export default SearchTabScreen;
