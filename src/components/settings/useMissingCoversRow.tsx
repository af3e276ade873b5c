import { useTranslation } from 'react-i18next';
import { usePresent } from '../../context/OverlayContext';
import { useNotebook } from '../../hooks/useNotebook';
import { isWorthLookingUp } from '../../services/covers/missingCovers';
import { idsOf } from '../../utils/arrays';
import { Sheet, type RowProps } from '../common';
import { MissingCovers } from '../importing/MissingCovers';

/** The offer that follows an import, for as long as there are covers to find. */
export function useMissingCoversRow(): RowProps[] {
  const { t } = useTranslation();
  const present = usePresent();
  const books = useNotebook(notebook => notebook.books).all();
  const title = t('covers.findMissing');
  const onPress = () =>
    present(() => (
      <Sheet title={title}>
        <MissingCovers bookIds={idsOf(books)} />
      </Sheet>
    ));
  return books.some(isWorthLookingUp)
    ? [{ icon: 'image-search-outline', tone: 'phrase', title, onPress }]
    : [];
}
