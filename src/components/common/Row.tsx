import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, Switch, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { SPACE, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { spoken } from '../../utils/dotted';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { IconTile } from './IconTile';
import { Stack } from './Layout';
import { Shield } from './Shield';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps
  extends Pick<
    TouchableProps,
    'role' | 'aria-checked' | 'disabled' | 'onLongPress'
  > {
  title: string;
  subtitle?: string;
  /** The same words as they are drawn, when some of them are marked. */
  marked?: { title: ReactNode; subtitle?: ReactNode };
  /** What a screen reader says, when it is more than the title and subtitle. */
  label?: string;
  /** The most lines of the title, and of the subtitle, for names of any length. */
  lines?: number;
  icon?: IconName;
  tone?: Tone;
  /** Takes the icon tile's place. */
  leading?: ReactNode;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** Very large text needs the whole width, or its words would break. */
const hasRoomForTile = () => PixelRatio.getFontScale() < 1.5;

export function Row({
  title,
  subtitle,
  lines,
  marked,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...control
}: RowProps) {
  const content = (
    <>
      {icon && hasRoomForTile() ? (
        <IconTile icon={icon} tone={tone} />
      ) : (
        leading
      )}
      <Stack fill>
        <AppText
          variant="strong"
          numberOfLines={lines}
          tone={tone === 'danger' ? tone : 'ink'}
        >
          {marked?.title ?? title}
        </AppText>
        {!!subtitle && (
          <AppText variant="small" numberOfLines={lines} tone="muted">
            {marked?.subtitle ?? subtitle}
          </AppText>
        )}
      </Stack>
      {trailing === undefined
        ? onPress && <Glyph name="chevron-right" />
        : trailing}
    </>
  );
  return onPress ? (
    <Touchable
      label={spoken(title, subtitle)}
      style={styles.row}
      onPress={() => onPress()}
      {...control}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

export function CheckMark({ checked }: { checked: boolean }) {
  return checked ? (
    <Glyph name="check-circle" tone="link" size={24} />
  ) : (
    <Glyph name="circle-outline" tone="outline" size={24} />
  );
}

interface ChoiceRowProps extends RowProps {
  role: 'radio' | 'checkbox';
  checked: boolean;
}

export function ChoiceRow({ checked, ...props }: ChoiceRowProps) {
  return (
    <Row
      aria-checked={checked}
      trailing={<CheckMark checked={checked} />}
      {...props}
    />
  );
}

interface SwitchRowProps extends Omit<RowProps, 'onPress'> {
  on: boolean;
  onChange(on: boolean): void;
}

export function SwitchRow({ on, onChange, ...props }: SwitchRowProps) {
  const { colors } = useTheme();
  // The whole row is the switch, so the drawn one only shows its state.
  const toggle = (
    <Shield>
      <Switch
        value={on}
        trackColor={{ false: colors.outline, true: colors.filled }}
        thumbColor={colors.onFilled}
        {...{ activeThumbColor: colors.onFilled }}
      />
    </Shield>
  );
  return (
    <Row
      role="switch"
      aria-checked={on}
      trailing={toggle}
      onPress={() => onChange(!on)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
  },
});
