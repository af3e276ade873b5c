import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Inline, Stack } from './Layout';

interface SectionProps {
  title: string;
  /** A count or a small action at the end of the title's line. */
  aside?: ReactNode;
}

export function Section({
  title,
  aside,
  children,
}: PropsWithChildren<SectionProps>) {
  return (
    <Stack gap="sm">
      <Inline gap="sm" wrap style={styles.heading}>
        <AppText heading={2} variant="label" tone="muted">
          {title}
        </AppText>
        {aside}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
});
