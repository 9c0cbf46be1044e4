import type { Dialogs } from '../../src/services/Dialogs';
import { fontFamilies } from '../../src/styles/typography';

const DIALOG_STYLE = `color-scheme: light dark; width: 248px; padding: 20px 20px 8px; border: 0;
  background: light-dark(white, #2c2c2e); border-radius: 20px; font: 14px/20px ${fontFamilies.regular}`;
const TITLE_STYLE = `margin: 0; font: 18px/24px ${fontFamilies.bold}`;
const FORM_STYLE = 'display: flex; flex-wrap: wrap; justify-content: end';
const BUTTON_STYLE = `padding: 12px; border: 0; background: none; font: 15px ${fontFamilies.semiBold}`;

function appendElement<Tag extends keyof HTMLElementTagNameMap>(
  parent: HTMLElement,
  tag: Tag,
  style: string,
  text = '',
): HTMLElementTagNameMap[Tag] {
  const element = parent.appendChild(document.createElement(tag));
  element.style.cssText = style;
  element.textContent = text;
  return element;
}

/** Resolves to the pressed button's label, or to an empty string after Escape. */
export function showDialog(
  title: string,
  message: string | undefined,
  buttonLabels: string[],
): Promise<string> {
  const dialog = appendElement(document.body, 'dialog', DIALOG_STYLE);
  dialog.role = 'alertdialog';
  dialog.ariaLabel = title;
  appendElement(dialog, 'h2', TITLE_STYLE, title);
  appendElement(dialog, 'p', 'white-space: pre-line', message);

  const form = appendElement(dialog, 'form', FORM_STYLE);
  form.method = 'dialog';
  for (const label of buttonLabels)
    appendElement(form, 'button', BUTTON_STYLE, label).value = label;

  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export const browserDialogs: Dialogs = {
  async confirm({ title, message, confirmLabel, cancelLabel = 'Cancel' }) {
    return (await showDialog(title, message, [cancelLabel, confirmLabel])) === confirmLabel;
  },
};
