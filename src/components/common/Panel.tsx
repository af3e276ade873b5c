import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import { Touchable, type TouchableProps } from './Touchable';

/** A rounded card. */
export function Panel({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.panel, styles.padded, style]} {...props} />;
}

/** A card that can be tapped, outlined in the accent while it is checked. */
export function TouchablePanel({ style, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Touchable
      style={[
        styles.panel,
        styles.padded,
        props['aria-checked'] && styles.checked,
        style,
      ]}
      {...props}
    />
  );
}

/** A card of rows, with a line between them. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.line} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  panel: {
    backgroundColor: colors.panel,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: RADIUS.xl,
    boxShadow: shadows.card,
  },
  padded: { padding: SPACE.md, gap: SPACE.sm },
  checked: { borderColor: colors.accent },
  line: {
    height: 1,
    marginHorizontal: SPACE.md,
    backgroundColor: colors.divider,
  },
}));
