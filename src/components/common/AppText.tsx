import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE, type TextVariant, type Tone } from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
  /** Makes it a heading of this level. */
  heading?: 1 | 2;
}

/** As on both platforms, type that is large already grows less than body text. */
const LARGEST_TEXT = 40;

export const AppText = memo(
  ({
    variant = 'body',
    tone = 'ink',
    centered,
    heading,
    style,
    ...props
  }: AppTextProps) => {
    const tones = useTones();
    return (
      <Text
        maxFontSizeMultiplier={LARGEST_TEXT / TYPE[variant].fontSize}
        {...(heading && { role: 'heading', 'aria-level': heading })}
        style={[
          styles.text,
          styles[variant],
          tones[tone],
          centered && styles.centered,
          style,
        ]}
        {...props}
      />
    );
  },
);

/** Text that a screen reader says whenever it changes. */
export function LiveText(props: AppTextProps & { children: string }) {
  useAnnouncement(props.children);
  return <AppText role="status" {...props} />;
}

const useTones = themedStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors).map(([tone, color]) => [tone, { color }]),
  ),
);

const styles = StyleSheet.create({
  ...TYPE,
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
