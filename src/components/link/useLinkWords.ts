import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { useNotebook } from '../../hooks/useNotebook';
import type { Day, Id } from '../../types/model';
import type { LinkScope } from '../../types/shareLink';
import { excerpt } from '../../utils/excerpt';

const NAMES_SHOWN = 3;
const NAME_LENGTH = 60;

/** A link's choices in words, which also tell when what they name is gone. */
export function useLinkWords() {
  const { t } = useTranslation();
  const { date } = useFormats();
  const books = useNotebook(notebook => notebook.books);
  const lists = useNotebook(notebook => notebook.lists);
  const tags = useNotebook(notebook => notebook.tags);

  function some(all: string[]) {
    const count = all.length - NAMES_SHOWN;
    const names = all
      .slice(0, NAMES_SHOWN)
      .map(name => excerpt(name, NAME_LENGTH))
      .join(', ');
    return count > 0 ? t('links.andMore', { names, count }) : names;
  }

  return {
    scope(scope: LinkScope, ids: Id[]) {
      if (scope === 'all') {
        return t('links.scopes.all');
      }
      const names =
        scope === 'lists'
          ? lists.getMany(ids).map(list => list.name)
          : books.getMany(ids).map(book => book.title);
      return some(names) || t(`links.gone.${scope}`);
    },
    tags: (ids: Id[]) =>
      some(tags.getMany(ids).map(tag => tag.name)) || t('links.gone.tags'),
    stopBook: (id: Id) => books.get(id)?.title ?? t('links.gone.stopBook'),
    expiry: (day: Day) => t('links.lastDay', { date: date(day) }),
  };
}
