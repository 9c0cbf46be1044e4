import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { ResponseSpec } from '../../http/responses.js';
import { defineRoute } from '../../http/route.js';
import { createExportArchive } from './export.service.js';

const archiveResponse: ResponseSpec<Readable> = {
  status: 200,
  content: { 'application/zip': { schema: { type: 'string', format: 'binary' } } },
  send: (response, archive) =>
    pipeline(archive, response.attachment('pleat-export.zip').set('Cache-Control', 'no-store')),
};

const exportRoute = defineRoute(
  {
    operationId: 'exportAccount',
    method: 'get',
    path: '/account/export',
    summary: "Download the account's data and photos as a ZIP archive",
    request: {},
    response: archiveResponse,
    rateLimit: 'export',
  },
  ({ userId }, services) => createExportArchive(services, userId),
);

export const exportRoutes = [exportRoute];
