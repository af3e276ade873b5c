export const QuoteImageScreen = () => null;
