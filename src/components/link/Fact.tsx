import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { AppText, Glyph, Inline } from '../common';

interface FactProps {
  icon: IconName;
  text: string | false | undefined;
}

/** A small line after an icon. With no text there is no line. */
export function Fact({ icon, text }: FactProps) {
  return (
    !!text && (
      <Inline gap="sm" style={styles.fact}>
        <Glyph name={icon} size={18} />
        <AppText variant="small" tone="muted">
          {text}
        </AppText>
      </Inline>
    )
  );
}

const styles = StyleSheet.create({ fact: { alignItems: 'flex-start' } });
