// react-native-web ignores `thumbColor` while a switch is on, and paints the thumb teal.
const PREVIEW_CSS = 'div:has(+ input[role="switch"]) { background-color: white !important; }';

export function applyPreviewStyles(): void {
  document.head.appendChild(document.createElement('style')).textContent = PREVIEW_CSS;
}
