export const TagsScreen = () => null;
