export const SearchScreen = () => null;
export const ResultsScreen = () => null;
