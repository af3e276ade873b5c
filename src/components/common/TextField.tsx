import {
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET, TYPE } from '../../constants/theme';
import { themedStyles, useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Inline, Stack } from './Layout';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Leaves the label to screen readers, where the field's place says what it is. */
  unlabelled?: boolean;
  error?: string;
  before?: ReactNode;
  after?: ReactNode;
  below?: ReactNode;
}

export function Labelled({
  label,
  children,
}: PropsWithChildren<{ label?: string }>) {
  return (
    <Stack gap="sm">
      {!!label && (
        <AppText variant="label" tone="muted">
          {label}
        </AppText>
      )}
      {children}
    </Stack>
  );
}

export function TextField({
  label,
  unlabelled,
  error,
  before,
  after,
  below,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);
  return (
    <Labelled label={unlabelled ? undefined : label}>
      <View
        style={[styles.box, focused && styles.focused, !!error && styles.wrong]}
      >
        <Inline>
          {before}
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.muted}
            // Android paints the selection in this colour as it is, over the text's ground.
            selectionColor={
              Platform.OS === 'android' ? `${colors.accent}66` : colors.accent
            }
            cursorColor={colors.accent}
            selectionHandleColor={colors.accent}
            keyboardAppearance={dark ? 'dark' : 'light'}
            style={[styles.input, props.multiline && styles.multiline, style]}
            onFocus={event => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setFocused(false);
              onBlur?.(event);
            }}
            {...props}
          />
          {after}
        </Inline>
        {below}
      </View>
      {!!error && (
        <AppText role="alert" variant="small" tone="danger">
          {error}
        </AppText>
      )}
    </Labelled>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.panel,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  wrong: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 320,
    lineHeight: TYPE.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
