import type { Page } from '@playwright/test';

interface Hook {
  memoizedState?: { fontScale?: number };
  queue?: { dispatch: (state: object) => void };
  next?: Hook;
}

interface Fiber {
  memoizedProps?: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
  memoizedState?: Hook;
  return?: Fiber;
}

/** Runs in the page. The DOM carries neither the window's font scale nor a text's limits, but React's fibers do. */
function applyFontScale(fontScale: number) {
  function listFibers(element: Element) {
    const fibers: Fiber[] = [];
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (; fiber; fiber = fiber.return) fibers.push(fiber);
    return fibers;
  }

  function getTextScale(element: Element) {
    const props = listFibers(element).map(({ memoizedProps }) => memoizedProps);
    if (props.some((entry) => entry?.allowFontScaling === false)) return undefined;
    const maxScale = props.find((entry) => entry?.maxFontSizeMultiplier)?.maxFontSizeMultiplier;
    return Math.min(fontScale, maxScale ?? Infinity);
  }

  // Every `useWindowDimensions` holds the same object, which later mounts read too.
  for (const fiber of new Set([...document.querySelectorAll('#root *')].flatMap(listFibers))) {
    for (let hook = fiber.memoizedState; hook; hook = hook.next) {
      if (hook.queue && hook.memoizedState?.fontScale !== undefined) {
        hook.memoizedState.fontScale = fontScale;
        hook.queue.dispatch({ ...hook.memoizedState });
      }
    }
  }

  const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea')]
    .map((element) => ({ element, scale: getTextScale(element) }))
    .filter(({ scale }) => scale !== undefined);
  for (const { element } of texts) Object.assign(element.style, { fontSize: '', lineHeight: '' });
  const scaledStyles = texts.map(({ element, scale = 1 }) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: lineHeight === 'normal' ? '' : `${parseFloat(lineHeight) * scale}px`,
    };
  });
  texts.forEach(({ element }, index) => Object.assign(element.style, scaledStyles[index]));
}

/** Scaling changes the layout, which mounts text that the next pass scales. */
const PASS_COUNT = 3;
const PASS_DELAY_MS = 150;

/** Scales the mounted text as the system's text size does on a phone. A resize resets the window's scale. */
export async function emulateFontScale(page: Page, fontScale: number) {
  for (let passIndex = 0; passIndex < PASS_COUNT; passIndex += 1) {
    await page.evaluate(applyFontScale, fontScale);
    await page.waitForTimeout(PASS_DELAY_MS);
  }
}
