import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Chip, Chips } from './Chip';
import { Stack } from './Layout';
import { TextField, type TextFieldProps } from './TextField';

interface ChipFieldProps extends TextFieldProps {
  chosen: readonly { id: string; name: string }[];
  onRemove(id: string): void;
  /** Chips that add something when tapped. */
  suggestions?: ReactNode;
}

/** A text field that gathers what is entered in it as chips. */
export function ChipField({
  chosen,
  onRemove,
  suggestions,
  ...props
}: ChipFieldProps) {
  const { t } = useTranslation();
  const chips = chosen.length > 0 && (
    <View style={styles.chosen}>
      <Chips>
        {chosen.map(({ id, name }) => (
          <Chip
            key={id}
            filled
            text={name}
            endIcon="close"
            label={t('common.remove', { name })}
            onPress={() => onRemove(id)}
          />
        ))}
      </Chips>
    </View>
  );
  return (
    <Stack gap="xs">
      <TextField
        enterKeyHint="done"
        blurOnSubmit={false}
        autoCorrect={false}
        below={chips}
        {...props}
      />
      <Chips>{suggestions}</Chips>
    </Stack>
  );
}

const styles = StyleSheet.create({
  chosen: { paddingHorizontal: 12, paddingBottom: SPACE.xs },
});
