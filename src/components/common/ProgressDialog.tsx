import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import { useObserved } from '../../hooks/useObserved';
import type { Observable } from '../../utils/observable';
import { ActionButton } from './ActionButton';
import { Dialog } from './Dialog';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

interface ProgressDialogProps {
  title: string;
  progress: Observable<number>;
  onStop?(): void;
}

export function ProgressDialog({
  title,
  progress,
  onStop,
}: ProgressDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      insistent
      title={title}
      buttons={
        onStop && (
          <ActionButton
            grow
            look="soft"
            label={t('common.stop')}
            onPress={onStop}
          />
        )
      }
    >
      <ProgressBar label={title} fraction={useObserved(progress)} />
    </Dialog>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { borderRadius: RADIUS.sm, backgroundColor: colors.inset },
  done: {
    minWidth: SPACE.sm,
    height: SPACE.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.accent,
  },
}));
