import { useNavigation } from '@react-navigation/native';
import { marksIn } from '../../notebook/search/marks';
import type { Book, Character } from '../../types/model';
import { dotted } from '../../utils/dotted';
import { BookRow } from '../book/BookRow';
import { CharacterRow } from '../character/CharacterRow';
import { RowGroup } from '../common';
import { Marked } from './Marked';

const mark = (text: string, typed: string) => (
  <Marked text={text} marks={marksIn(text, typed)} />
);

export function FoundBook({ book, typed }: { book: Book; typed: string }) {
  const { author, seriesName = '' } = book;
  const subtitle = dotted(
    author,
    marksIn(seriesName, typed).length > 0 && seriesName,
  );
  return (
    <RowGroup>
      <BookRow
        book={book}
        subtitle={subtitle}
        marked={{
          title: mark(book.title, typed),
          subtitle: mark(subtitle, typed),
        }}
      />
    </RowGroup>
  );
}

interface FoundCharacterProps {
  character: Character;
  typed: string;
}

const markedLength = (text: string, typed: string) =>
  marksIn(text, typed).reduce((sum, { start, end }) => sum + end - start, 0);

/** Their other names are shown when those hold more of the match than the name does. */
export function FoundCharacter({ character, typed }: FoundCharacterProps) {
  const navigation = useNavigation();
  const { id, name, otherNames = [] } = character;
  const matching = otherNames.filter(
    other => markedLength(other, typed) > markedLength(name, typed),
  );
  const title = matching.length > 0 ? `${name} (${matching.join(', ')})` : name;
  return (
    <CharacterRow
      character={character}
      title={title}
      marked={{ title: mark(title, typed) }}
      onPress={() => navigation.navigate('Character', { characterId: id })}
    />
  );
}
