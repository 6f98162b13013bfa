import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

type Fiber = {
  memoizedProps?: Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> | null;
  return: Fiber | null;
};

/**
 * Approximates the system text size by multiplying font size and line height by `scale`. The DOM does not carry
 * `maxFontSizeMultiplier`, so the limit is read from the React props of the nearest element that has one.
 */
export function scaleText(page: Page, scale: number) {
  return page.locator('[dir=auto], [dir=auto] span, input, textarea').evaluateAll((elements: HTMLElement[], scale) => {
    const scaledStyles = elements.map((element) => {
      let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      const { allowFontScaling = true, maxFontSizeMultiplier } = fiber?.memoizedProps ?? {};
      const multiplier = allowFontScaling ? Math.min(scale, maxFontSizeMultiplier ?? scale) : 1;
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize: `calc(${fontSize} * ${multiplier})`, lineHeight: `calc(${lineHeight} * ${multiplier})` };
    });
    elements.forEach((element, index) => Object.assign(element.style, scaledStyles[index]));
  }, scale);
}
