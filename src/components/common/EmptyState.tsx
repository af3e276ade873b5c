import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { SPACE } from '../../constants/theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Stack } from './Layout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. The children are the buttons that do it. */
  message: string;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <Stack gap="lg" style={styles.state}>
      <IconTile icon={icon} size={72} />
      <Stack gap="sm" style={styles.column}>
        <AppText variant="title" centered>
          {title}
        </AppText>
        <AppText tone="muted" centered>
          {message}
        </AppText>
      </Stack>
      {children && (
        <Stack gap="sm" style={styles.column}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xl,
  },
  column: { width: '100%', maxWidth: 300 },
});
