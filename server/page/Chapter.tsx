/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import type { SharedCharacter } from '../../contract/snapshot';
import type { SectionView } from '../library/view';
import { chapterId, SHELF_ID } from './addresses';
import { BookHeading } from './BookHeading';
import { usePage } from './context';
import { Quote } from './Quote';

interface ChapterProps {
  section: SectionView;
  hasShelf: boolean;
}

function Titled(props: { title: string; children: ComponentChildren }) {
  return (
    <section>
      <h3 class="label">{props.title}</h3>
      {props.children}
    </section>
  );
}

function Character({ name, role }: SharedCharacter) {
  const { t } = usePage();
  return (
    <li>
      <b dir="auto">{name}</b>
      {role && <small>{t(`roles.${role}`)}</small>}
    </li>
  );
}

export function Chapter({ section, hasShelf }: ChapterProps) {
  const { t } = usePage();
  const { characters, quotes } = section;
  const opening = section.continued ? undefined : section.book;
  return (
    <article id={chapterId(section)} class="leaf chapter">
      <BookHeading section={section} />
      <div class="text">
        {opening?.synopsis && (
          <Titled title={t('synopsis')}>
            <p class="synopsis" dir="auto">
              {opening.synopsis}
            </p>
          </Titled>
        )}
        {opening?.review && (
          <Titled title={t('review')}>
            <p class="review" dir="auto">
              {opening.review}
            </p>
          </Titled>
        )}
        {characters.length > 0 && (
          <Titled title={t('characters')}>
            <ul class="cast">
              {characters.map((character, index) => (
                <Character key={index} {...character} />
              ))}
            </ul>
          </Titled>
        )}
        {quotes.length > 0 && (
          <Titled title={t('quotesHeading')}>
            {quotes.map((quote, index) => (
              <Quote key={index} {...quote} />
            ))}
          </Titled>
        )}
      </div>
      {hasShelf && (
        <a class="back" href={`#${SHELF_ID}`}>
          {t('backToShelf')}
        </a>
      )}
    </article>
  );
}
