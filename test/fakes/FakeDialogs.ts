import type { ConfirmOptions, Dialogs } from '../../src/services/Dialogs';

export class FakeDialogs implements Dialogs {
  readonly confirmations: ConfirmOptions[] = [];
  shouldConfirm = true;

  async confirm(options: ConfirmOptions): Promise<boolean> {
    this.confirmations.push(options);
    return this.shouldConfirm;
  }
}
