interface FocusEmitter {
  addListener(type: 'focus', listener: () => void): () => void;
}

/** Resolves when the screen of `navigation` is focused again, after the screen above it closes. */
export function waitForFocus(navigation: FocusEmitter): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      resolve();
    });
  });
}
