import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps;
  return?: Fiber;
}

/** The renderer drops the props that limit scaling, so they are read from React's tree, as its dev tools do. */
function largestScale(element: HTMLElement): number {
  let fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  )?.[1];
  for (let depth = 0; fiber && depth < 5; depth++, fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps;
    if (allowFontScaling === false || maxFontSizeMultiplier) {
      return maxFontSizeMultiplier ?? 1;
    }
  }
  return Infinity;
}

const scaled = new WeakSet<HTMLElement>();

/** Enlarges the text now showing, as a phone's text size setting would. */
export function scaleText(scale: number) {
  Dimensions.get('window').fontScale = scale;
  const texts = document.querySelectorAll<HTMLElement>(
    '#phone :is([dir=auto], span)',
  );
  // All are measured before any grows, since nested text inherits its size.
  const sizes = [...texts].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of sizes.filter(
    size => !scaled.has(size.element.closest('[dir=auto]')!),
  )) {
    const factor = Math.min(scale, largestScale(element));
    if (factor > 1) {
      element.style.fontSize = `calc(${fontSize} * ${factor})`;
      element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
      scaled.add(element);
    }
  }
}
