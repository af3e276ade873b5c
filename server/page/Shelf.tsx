/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { SectionView } from '../library/view';
import { chapterId, SHELF_ID } from './addresses';
import { usePage } from './context';
import { Cover } from './Cover';

export function Shelf({ sections }: { sections: SectionView[] }) {
  const { t } = usePage();
  return (
    <nav id={SHELF_ID} class="shelf" aria-label={t('shelf')}>
      <ul>
        {sections.map(section => {
          const book = section.book ?? { title: t('noBook') };
          return (
            <li key={section.number}>
              <a href={`#${chapterId(section)}`} aria-label={book.title}>
                <Cover book={book} />
              </a>
            </li>
          );
        })}
      </ul>
    </nav>
  );
}
