import { ApiError } from '../../http/api-error.js';

export class AccountDeletedError extends ApiError {
  constructor() {
    super('account_deleted', 'the account was deleted');
  }
}
