import { useTranslation } from 'react-i18next';
import { useNotebook } from '../../hooks/useNotebook';
import type { Character } from '../../types/model';
import { dotted } from '../../utils/dotted';
import { Row, RowGroup, type RowProps } from '../common';
import { Monogram } from './Monogram';

/** A card that tells namesakes apart by their role and their book or series. */
export function CharacterRow({
  character,
  ...props
}: Partial<RowProps> & { character: Character }) {
  const { t } = useTranslation();
  const [book, anotherBook] = useNotebook(({ books }) =>
    books.getMany(character.bookIds),
  );
  const home = anotherBook ? book?.seriesName : book?.title;
  return (
    <RowGroup>
      <Row
        leading={<Monogram name={character.name} size={40} />}
        lines={3}
        title={character.name}
        subtitle={dotted(
          t(`common.roles.${character.role}`),
          home ?? t('common.noBook'),
        )}
        {...props}
      />
    </RowGroup>
  );
}
