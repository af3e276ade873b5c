import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADIUS, SPACE, type Tone } from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

interface SegmentsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Filled pills, of which one is chosen. They wrap, three to a line at most. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.title}
            role="radio"
            label={option.title}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.pill, chosen && styles.chosen]}
          >
            {option.icon && (
              <Glyph
                name={option.icon}
                size={16}
                tone={chosen ? 'onFilled' : option.tone}
              />
            )}
            <AppText variant="label" tone={chosen ? 'onFilled' : 'ink'}>
              {option.title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  pill: {
    flexGrow: 1,
    minWidth: '31%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panel,
  },
  chosen: { backgroundColor: colors.filled, borderColor: colors.filled },
}));
