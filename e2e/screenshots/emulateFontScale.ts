interface Fiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

/** Runs in the page and enlarges text as a phone's font size setting does. */
export function emulateFontScale(fontScale: number): void {
  const scaledElements = new WeakSet<Element>();

  // react-native-web drops the font scaling props, so they are read from React's component tree.
  function getScaleLimit(element: Element): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    for (let fiber: Fiber | null | undefined = fiberEntry?.[1]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
    }
    return fontScale;
  }

  function scaleNewElements(): void {
    const textElements = document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span');
    // In reverse order, nested text is measured before its parent grows.
    for (const element of Array.from(textElements).reverse()) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);

      const scale = Math.min(fontScale, getScaleLimit(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}
