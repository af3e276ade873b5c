import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CharacterProfile } from '../components/character/CharacterProfile';
import { useCharacterActions } from '../components/character/useCharacterActions';
import {
  AppText,
  Gone,
  IconButton,
  LongList,
  Screen,
} from '../components/common';
import { QuoteCard } from '../components/quote/QuoteCard';
import { useNotebook } from '../hooks/useNotebook';
import { quotesOfCharacter } from '../notebook/lookups';
import { inReadingOrder } from '../notebook/order';
import type { Character } from '../types/model';
import type { ScreenProps } from '../types/routes';

export function CharacterScreen({ route }: ScreenProps<'Character'>) {
  const { t } = useTranslation();
  const character = useNotebook(({ characters }) =>
    characters.get(route.params.characterId),
  );
  return character ? (
    <CharacterPage character={character} />
  ) : (
    <Gone title={t('characters.title')} />
  );
}

function CharacterPage({ character }: { character: Character }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { link, openMenu } = useCharacterActions(character);
  const books = useNotebook(notebook => notebook.books);
  const quotes = useNotebook(notebook =>
    quotesOfCharacter(notebook, character.id),
  );
  const ordered = useMemo(
    () => inReadingOrder({ books }, quotes),
    [books, quotes],
  );
  const actions = (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() =>
          navigation.navigate('CharacterEditor', { characterId: character.id })
        }
      />
      <IconButton
        icon="dots-vertical"
        label={t('common.more')}
        onPress={openMenu}
      />
    </>
  );
  return (
    <Screen title={t('characters.title')} actions={actions}>
      <LongList
        data={ordered}
        keyExtractor={quote => quote.id}
        ListHeaderComponent={
          <CharacterProfile
            character={character}
            quoteCount={quotes.length}
            onLink={link}
          />
        }
        ListEmptyComponent={
          <AppText tone="muted">{t('characters.noQuotes')}</AppText>
        }
        renderItem={({ item }) => <QuoteCard quote={item} />}
      />
    </Screen>
  );
}
