import { z } from 'zod';
import { defineJsonResponse } from '../../http/responses.js';
import { defineRoute } from '../../http/route.js';
import { deleteAccount } from './account-deletion.service.js';

const deletionResultSchema = z.object({
  needsManualAppleRevocation: z
    .boolean()
    .describe('The account used Sign in with Apple, and its token could not be revoked.'),
});

const deleteAccountRoute = defineRoute(
  {
    operationId: 'deleteAccount',
    method: 'delete',
    path: '/account',
    summary: 'Delete the account with its data and photos. Store billing continues.',
    request: {},
    response: defineJsonResponse(deletionResultSchema),
  },
  ({ userId }, services) => deleteAccount(services, userId),
);

export const accountDeletionRoutes = [deleteAccountRoute];
