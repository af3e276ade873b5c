import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_BAR_TEXT_SCALE, SPACE } from '../../constants/theme';
import {
  ActionButton,
  AppText,
  Glyph,
  IconButton,
  Inline,
  LiveText,
  Stack,
  Touchable,
} from '../common';
import { useBulkActions } from './useBulkActions';
import type { Selection } from './useSelection';

export function SelectButton({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  return selection.ids ? (
    <IconButton
      icon="close"
      label={t('selection.stop')}
      onPress={selection.stop}
    />
  ) : (
    <IconButton
      icon="checkbox-multiple-marked-circle-outline"
      label={t('selection.start')}
      onPress={() => selection.select([])}
    />
  );
}

interface SelectionBarProps {
  selection: Selection;
  onSelectAll(): void;
}

/** A screen's footer while quotes are being selected. */
export function SelectionBar({ selection, onSelectAll }: SelectionBarProps) {
  const { t } = useTranslation();
  const count = selection.ids?.size ?? 0;
  const actions = useBulkActions(selection);
  return (
    <Stack style={styles.bar}>
      <Inline wrap style={styles.summary}>
        <LiveText variant="strong">{t('selection.count', { count })}</LiveText>
        <ActionButton
          look="plain"
          label={t('selection.all')}
          onPress={onSelectAll}
        />
      </Inline>
      <Inline>
        {actions.map(({ icon, tone, ...action }) => (
          <Touchable
            key={icon}
            disabled={count === 0}
            style={styles.action}
            {...action}
          >
            <Glyph name={icon} tone={tone} size={24} />
            <AppText
              variant="caption"
              tone={tone}
              maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
            >
              {action.label}
            </AppText>
          </Touchable>
        ))}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: -SPACE.sm },
  summary: { justifyContent: 'space-between' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
