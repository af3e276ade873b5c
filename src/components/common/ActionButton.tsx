import type { IconName } from '../../constants/icons';
import { RADIUS, SPACE, type Tone } from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';

const TEXT_TONES = {
  filled: 'onFilled',
  destructive: 'onFilled',
  soft: 'link',
  plain: 'link',
  plainDanger: 'danger',
} satisfies Record<string, Tone>;

export type ButtonLook = keyof typeof TEXT_TONES;

interface ActionButtonProps extends TouchableProps {
  look?: ButtonLook;
  icon?: IconName;
  /** Shares a row with its neighbours, and moves to its own line when its words need one. */
  grow?: boolean;
}

export function ActionButton({
  look = 'filled',
  icon,
  grow,
  style,
  ...props
}: ActionButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.button, styles[look], grow && styles.grow, style]}
      {...props}
    >
      {icon && <Glyph name={icon} tone={TEXT_TONES[look]} size={20} />}
      <AppText variant="strong" tone={TEXT_TONES[look]} centered>
        {props.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
  grow: { flexGrow: 1, minWidth: '40%' },
  filled: { backgroundColor: colors.filled },
  destructive: { backgroundColor: colors.destructive },
  soft: { backgroundColor: colors.inset },
  plain: { paddingHorizontal: SPACE.sm },
  plainDanger: { paddingHorizontal: SPACE.sm },
}));
