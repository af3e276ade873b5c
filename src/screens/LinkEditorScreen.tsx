export const LinkEditorScreen = () => null;
