import type { Page } from '@playwright/test';

import type { DevControls } from '@/dev/controls';

declare const aplombDev: DevControls;

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Returns a style element that scales the text that is mounted now. */
function addFontScaleStyle(fontScale: number): HTMLStyleElement {
  // react-native-web drops the scaling props, so they are read from the components above the node.
  function getElementScale(element: Element): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
    for (; fiber && fiber.type !== 'div'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const textElements = [...document.body.querySelectorAll('*:not(svg *)')].filter(
    (element) =>
      element.matches('input, textarea') ||
      [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE),
  );
  const rules = textElements.map((element, index) => {
    const scale = getElementScale(element);
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaledHeight = lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`;
    element.setAttribute('data-text-index', String(index));
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important; line-height: ${scaledHeight} !important;
    }`;
  });
  const style = document.createElement('style');
  style.textContent = rules.join('\n');
  return document.head.appendChild(style);
}

/** Emulates the system's large text setting. Returns the function that restores the sizes. */
export async function scaleFonts(page: Page, fontScale: number): Promise<() => Promise<void>> {
  await page.evaluate((scale) => aplombDev.setFontScale(scale), fontScale);
  // A frame is rendered first, so that the text of the large-text layouts is mounted.
  await page.screenshot();
  const style = await page.evaluateHandle(addFontScaleStyle, fontScale);
  return () =>
    style.evaluate((element) => {
      element.remove();
      aplombDev.setFontScale(1);
      for (const text of document.querySelectorAll('[data-text-index]')) {
        text.removeAttribute('data-text-index');
      }
    });
}
