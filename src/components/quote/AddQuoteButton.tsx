import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ADD_BUTTON_SIZE, RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import type { Id } from '../../types/model';
import { IconButton } from '../common';

/** The round "+". */
export const AddQuoteButton = memo(({ bookId }: { bookId?: Id }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <IconButton
      icon="plus"
      size={30}
      tone="onFilled"
      label={t('common.addQuote')}
      style={styles.button}
      onPress={() => navigation.navigate('QuoteEditor', { bookId })}
    />
  );
});

const useStyles = themedStyles(({ colors, shadows }) => ({
  button: {
    position: 'absolute',
    right: SPACE.md,
    bottom: SPACE.md,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.filled,
    boxShadow: shadows.raised,
  },
}));
