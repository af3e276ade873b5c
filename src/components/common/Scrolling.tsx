import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { memo, useState, type PropsWithChildren, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ADD_BUTTON_SIZE, SPACE, TOUCH_TARGET } from '../../constants/theme';

export function ScrollingBody({ children }: PropsWithChildren) {
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.content, styles.sections]}
    >
      {children}
    </ScrollView>
  );
}

/** Keeps the field in use, and the line of suggestions under it, above the keyboard and a footer. */
export function ScrollingForm({ children }: PropsWithChildren) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={TOUCH_TARGET * 3.5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, styles.sections]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Without this, a list that is sorted or filtered anew follows its old first row. */
const STAY_IN_PLACE = { disabled: true };

/**
 * How far beyond the screen rows are mounted. It grows as the reader scrolls,
 * so that opening or filtering a list draws little more than what is seen.
 */
const DRAW_DISTANCE = { first: 30, step: 30, most: 240 };

/** By default the first rows are mounted and measured two at a time. */
const FEW_PASSES = { initialDrawBatchSize: 8 };

/** Mounts only the rows near the screen. */
export function LongList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  const { first, step, most } = DRAW_DISTANCE;
  const [drawDistance, setDrawDistance] = useState(first);
  return (
    <FlashList
      overrideProps={FEW_PASSES}
      drawDistance={drawDistance}
      onScroll={() => setDrawDistance(Math.min(drawDistance + step, most))}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={STAY_IN_PLACE}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.listHeader}
      ItemSeparatorComponent={RowGap}
      {...props}
    />
  );
}

/** Controls that stay above a list as it scrolls. */
export function Pinned({ children }: PropsWithChildren) {
  return <View style={styles.pinned}>{children}</View>;
}

const RowGap = memo(() => {
  return <View style={styles.rowGap} />;
});

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    // The last row scrolls clear of the round "+".
    paddingBottom: ADD_BUTTON_SIZE + SPACE.xl,
  },
  sections: { flexGrow: 1, gap: SPACE.lg },
  listHeader: { paddingBottom: SPACE.md },
  pinned: {
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
  rowGap: { height: 12 },
});
