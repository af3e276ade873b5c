import type { ComponentPropsWithRef } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import type { IconName } from '../../constants/icons';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'label'> {
  text: string;
  /** What a screen reader says, when the text alone does not tell what a tap does. */
  label?: string;
  icon?: IconName;
  endIcon?: IconName;
  filled?: boolean;
}

export function Chip({
  text,
  label = text,
  icon,
  endIcon,
  filled,
  ...props
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={styles.target} {...props}>
      <View style={[styles.chip, filled && styles.filled]}>
        {icon && (
          <Glyph name={icon} size={16} tone={filled ? 'onFilled' : 'link'} />
        )}
        <AppText
          variant="label"
          tone={filled ? 'onFilled' : 'ink'}
          numberOfLines={2}
        >
          {text}
        </AppText>
        {endIcon && (
          <Glyph
            name={endIcon}
            size={16}
            tone={filled ? 'onFilled' : 'muted'}
          />
        )}
      </View>
    </Touchable>
  );
}

export function Chips(props: ViewProps) {
  const styles = useStyles();
  return <View style={styles.chips} {...props} />;
}

interface ChipLineProps extends ComponentPropsWithRef<typeof ScrollView> {
  inPaddedPage?: boolean;
}

/** Chips on one line, which scrolls from edge to edge of the screen. */
export function ChipLine({ inPaddedPage, ...props }: ChipLineProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, inPaddedPage && styles.bleed]}
      contentContainerStyle={styles.line}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  scroller: { flexGrow: 0, flexShrink: 0 },
  bleed: { marginHorizontal: -SPACE.md },
  line: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: SPACE.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: 20,
    backgroundColor: colors.inset,
  },
  filled: { backgroundColor: colors.filled },
}));
