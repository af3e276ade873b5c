/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { SectionView } from '../library/view';
import { chapterId, pageAddress } from './addresses';
import { usePage } from './context';

/** Every book of a library that takes several pages, with the page where it starts. */
export function BookIndex({ sections }: { sections: SectionView[] }) {
  const { t, path } = usePage();
  return (
    <section class="leaf index">
      <h2>{t('index')}</h2>
      <ol>
        {sections.map(section => (
          <li key={section.number}>
            <a
              href={`${pageAddress(path, section.page)}#${chapterId(section)}`}
            >
              <span>
                <bdi>{section.book?.title ?? t('noBook')}</bdi>{' '}
                <bdi class="author">{section.book?.author}</bdi>
              </span>
              <span class="folio">{section.page}</span>
            </a>
          </li>
        ))}
      </ol>
    </section>
  );
}
