import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../context/SettingsContext';
import { inCastOrder } from '../../notebook/cast';
import type { Character } from '../../types/model';
import { Chip, ChipLine, Section } from '../common';

export function CharacterChips({
  characters,
  children,
}: PropsWithChildren<{ characters: readonly Character[] }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useSetting('language');
  return (
    <Section title={t('editor.characters')}>
      <ChipLine inPaddedPage>
        {children}
        {inCastOrder(characters, language).map(({ id, name }) => (
          <Chip
            key={id}
            icon="account-outline"
            text={name}
            onPress={() =>
              navigation.navigate('Character', { characterId: id })
            }
          />
        ))}
      </ChipLine>
    </Section>
  );
}
