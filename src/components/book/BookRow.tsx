import { useNavigation } from '@react-navigation/native';
import type { Book } from '../../types/model';
import { Row, type RowProps } from '../common';
import { BookCover } from './BookCover';

export const bookRowProps = (book: Book) => ({
  title: book.title,
  subtitle: book.author,
  lines: 3,
  leading: <BookCover book={book} width={36} />,
});

/** A row that opens the book. */
export function BookRow({
  book,
  ...props
}: Partial<RowProps> & { book: Book }) {
  const navigation = useNavigation();
  return (
    <Row
      {...bookRowProps(book)}
      onPress={() => navigation.navigate('Book', { bookId: book.id })}
      {...props}
    />
  );
}
