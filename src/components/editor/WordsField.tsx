import { useEffect, useRef } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE, TYPE } from '../../constants/theme';
import { usePlatform } from '../../context/PlatformContext';
import { setFields } from '../../hooks/useCheckedForm';
import { insertSpoken } from '../../notebook/capture/insertSpoken';
import type { QuoteFields } from '../../types/draft';
import { Chip, Chips, FormField, Notice, Stack } from '../common';
import { useDictation } from './useDictation';
import { useTidy } from './useTidy';

/** The quote's own text: typed, dictated, or pasted and tidied. */
export function WordsField({ autoFocus }: { autoFocus: boolean }) {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const form = useFormContext<QuoteFields>();
  const { listening, failure, start, stop, abandon } = useDictation();
  const { tidy, undo } = useTidy();
  const cursor = useRef(Infinity);
  const refused = failure === 'permissionRefused';

  const { isSubmitting } = useFormState({ control: form.control });
  useEffect(() => {
    if (isSubmitting) {
      abandon();
    }
  }, [isSubmitting, abandon]);

  function dictate() {
    const typed = form.getValues('text');
    const position = Math.min(cursor.current, typed.length);
    let text = typed;
    start(spoken => {
      // The reader has typed meanwhile, and this transcript would wipe that.
      if (form.getValues('text') !== text) {
        return abandon();
      }
      text = insertSpoken(typed, position, spoken);
      cursor.current = position + text.length - typed.length;
      setFields(form, { text });
    });
  }

  const tools = (
    <View style={styles.tools}>
      <Chips>
        {listening ? (
          <Chip
            filled
            icon="stop"
            text={t('dictation.listening')}
            label={`${t('dictation.stop')}, ${t('dictation.listening')}`}
            onPress={stop}
          />
        ) : (
          <Chip
            icon={refused ? 'microphone-off' : 'microphone'}
            text={t('dictation.start')}
            disabled={refused}
            onPress={dictate}
          />
        )}
        {tidy && !listening && (
          <Chip icon="auto-fix" text={t('editor.tidy')} onPress={tidy} />
        )}
        {undo && !listening && (
          <Chip icon="undo" text={t('editor.undoTidy')} onPress={undo} />
        )}
      </Chips>
    </View>
  );

  return (
    <Stack gap="sm">
      <FormField
        control={form.control}
        name="text"
        label={t('editor.text')}
        placeholder={t('editor.textHint')}
        multiline
        autoFocus={autoFocus}
        style={styles.words}
        below={tools}
        onSelectionChange={({ nativeEvent }) =>
          (cursor.current = nativeEvent.selection.end)
        }
      />
      {failure && (
        <Notice
          icon="microphone-off"
          tone="caution"
          text={t(`dictation.failures.${failure}`)}
          action={
            refused
              ? {
                  label: t('common.openSettings'),
                  onPress: () => permissions.openSettings('dictation'),
                }
              : undefined
          }
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  words: { ...TYPE.quote, minHeight: 120 },
  tools: { paddingHorizontal: 12, paddingBottom: SPACE.xs },
});
