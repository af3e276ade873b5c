import { Fragment } from 'react';
import { Text } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import type { Snippet } from '../../notebook/search/marks';

/** Goes inside a text, and takes its type. */
export function Marked({ text, marks }: Snippet) {
  const styles = useStyles();
  return (
    <>
      {marks.map(({ start, end }, index) => (
        <Fragment key={index}>
          {text.slice(marks[index - 1]?.end, start)}
          <Text style={styles.mark}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(marks.at(-1)?.end)}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  mark: { color: colors.ink, backgroundColor: `${colors.accent}66` },
}));
