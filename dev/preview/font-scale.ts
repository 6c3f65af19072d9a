/** Text has an inline line height; icons, which do not scale, have none. */
const TEXT_SELECTOR = '.phone :is(div, h1)[style*="line-height"], .phone :is(input, textarea)';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** react-native-web drops `maxFontSizeMultiplier`, so it is read from the React element that rendered the node. */
function findMaxFontScale(element: HTMLElement): number {
  let fiber: ReactFiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith("__reactFiber"),
  )?.[1];
  while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) fiber = fiber.return;
  return fiber?.memoizedProps?.maxFontSizeMultiplier ?? Infinity;
}

function zoomText(fontScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
    element.style.zoom = String(Math.min(fontScale, findMaxFontScale(element)));
  }
}

/** Emulates the phone's font scale, which a browser lacks. Returns the function that ends the emulation. */
export function emulateFontScale(fontScale: number): () => void {
  const observer = new MutationObserver(() => zoomText(fontScale));
  if (fontScale !== 1) observer.observe(document.body, { childList: true, subtree: true });
  zoomText(fontScale);
  return () => observer.disconnect();
}
