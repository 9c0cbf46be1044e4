const PREVIEW_RULES = [
  // react-native-web ignores `thumbColor` while a switch is on, and paints the thumb teal.
  'div:has(+ input[role="switch"]) { background-color: white !important; }',
  // A covered screen keeps its layout on a phone. Without one, its lists lose their scroll position.
  '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }',
  // On iOS a closing modal blocks touches until it has faded out. react-native-web lets them through.
  '[aria-modal="true"] { pointer-events: auto; }',
  // Dims the page like the scrim of a system dialog.
  'dialog::backdrop { background: rgb(0 0 0 / 50%); }',
];

export function applyPreviewStyles(): void {
  document.head.appendChild(document.createElement('style')).textContent = PREVIEW_RULES.join('\n');
}
