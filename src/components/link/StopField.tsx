import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { usePresent } from '../../context/OverlayContext';
import { setFields } from '../../hooks/useCheckedForm';
import { BookListSheet } from '../book/BookListSheet';
import { AppText, ChoiceRow, FormField, Row, RowGroup, Stack } from '../common';
import type { LinkFields } from './linkFields';
import { useLinkWords } from './useLinkWords';

/** The book that the recipient is still reading, and the page that they have reached. */
export function StopField({ form }: { form: UseFormReturn<LinkFields> }) {
  const { t } = useTranslation();
  const present = usePresent();
  const words = useLinkWords();
  const bookId = useWatch({ control: form.control, name: 'stopBookId' });

  async function pickBook() {
    const picked = await present<Partial<LinkFields>>(close => (
      <BookListSheet
        title={t('links.stop.whichBook')}
        role="radio"
        checkedIds={bookId ? [bookId] : []}
        onPress={book => close({ stopBookId: book.id })}
        renderHeader={() => (
          <RowGroup>
            <ChoiceRow
              role="radio"
              title={t('links.stop.none')}
              checked={!bookId}
              onPress={() => close({ stopBookId: null, stopPage: '' })}
            />
          </RowGroup>
        )}
      />
    ));
    setFields(form, picked ?? {});
  }

  return (
    <>
      <Row
        icon="bookmark-outline"
        tone="dialogue"
        title={t('links.stop.title')}
        subtitle={bookId ? words.stopBook(bookId) : t('links.stop.hint')}
        onPress={pickBook}
      />
      {!!bookId && (
        <Stack gap="sm" style={styles.page}>
          <FormField
            control={form.control}
            name="stopPage"
            label={t('links.stop.page')}
            inputMode="numeric"
          />
          <AppText variant="small" tone="muted">
            {t('links.stop.explained')}
          </AppText>
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
