export const ReadingScreen = () => null;
