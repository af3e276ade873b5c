import { StyleSheet } from 'react-native';
import type { TextVariant } from '../../constants/theme';
import { LiveText } from './AppText';
import { IconButton } from './IconButton';
import { Inline } from './Layout';

interface StepperProps {
  title: string;
  variant: TextVariant;
  labels: { previous: string; next: string };
  index: number;
  count: number;
  onChange(index: number): void;
}

/** The name of one of several things, between arrows to its neighbours. */
export function Stepper({
  title,
  variant,
  labels,
  index,
  count,
  onChange,
}: StepperProps) {
  return (
    <Inline>
      <IconButton
        repeats
        icon="chevron-left"
        label={labels.previous}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <LiveText variant={variant} centered style={styles.title}>
        {title}
      </LiveText>
      <IconButton
        repeats
        icon="chevron-right"
        label={labels.next}
        disabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
