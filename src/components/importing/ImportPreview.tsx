import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { countQuotes } from '../../notebook/importing/effects';
import type { ImportChoice, PlannedBook } from '../../notebook/importing/plan';
import {
  ActionButton,
  IconButton,
  LongList,
  Screen,
  Section,
  Stack,
} from '../common';
import { FileSummary } from './FileSummary';
import { PlannedBookCard } from './PlannedBookCard';
import { useBookChoice } from './useBookChoice';
import type { Preview } from './useImport';

function saveLabel(t: TFunction, chosen: PlannedBook[]) {
  const quotes = countQuotes(chosen, 'new') + countQuotes(chosen, 'updated');
  if (quotes > 0) {
    return t('importScreen.save.quotes', { count: quotes });
  }
  return chosen.length > 0
    ? t('importScreen.save.books', { count: chosen.length })
    : t('importScreen.save.none');
}

interface ImportPreviewProps {
  preview: Preview;
  onSave(choice: ImportChoice): void;
  onChoose(): void;
}

export function ImportPreview({
  preview,
  onSave,
  onChoose,
}: ImportPreviewProps) {
  const { t } = useTranslation();
  const { plan } = preview;
  const { books, chosen, leftOut, toggle, toggleAll } = useBookChoice(plan);
  const hasNews = books.some(book => book.hasNews);
  const another = {
    icon: 'folder-open-outline',
    label: t('importScreen.chooseAnother'),
    onPress: onChoose,
  } as const;
  const allOrNone = (
    <ActionButton
      look="plain"
      label={t(
        leftOut.size > 0 ? 'importScreen.selectAll' : 'importScreen.selectNone',
      )}
      onPress={toggleAll}
    />
  );

  return (
    <Screen
      title={t('importScreen.title')}
      actions={hasNews && <IconButton {...another} />}
      footer={
        hasNews ? (
          <ActionButton
            label={saveLabel(t, chosen)}
            disabled={chosen.length === 0}
            onPress={() => onSave({ plan, leftOut })}
          />
        ) : (
          <ActionButton {...another} />
        )
      }
    >
      <LongList
        data={books}
        keyExtractor={book => book.key}
        ListHeaderComponent={
          <Stack gap="md">
            <FileSummary preview={preview} />
            <Section title={t('library.books')} aside={hasNews && allOrNone} />
          </Stack>
        }
        ListHeaderComponentStyle={styles.header}
        renderItem={({ item }) => (
          <PlannedBookCard
            book={item}
            checked={!leftOut.has(item.key)}
            onToggle={toggle}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.sm } });
