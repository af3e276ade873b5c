import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Glyph } from './Glyph';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const { label, value, onChangeText } = props;
  return (
    <TextField
      unlabelled
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      style={styles.input}
      before={
        <View style={styles.lens}>
          <Glyph name="magnify" />
        </View>
      }
      after={
        value !== '' && (
          <IconButton
            icon="close-circle"
            tone="muted"
            size={20}
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  lens: { paddingLeft: 12 },
  input: { paddingHorizontal: SPACE.sm },
});
