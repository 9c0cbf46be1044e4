import { z } from 'zod';
import { defineJsonResponse, imageResponse } from '../../http/responses.js';
import { defineRoute } from '../../http/route.js';
import { MEBIBYTE } from '../../units.js';
import { mediaKeySchema } from '../../wardrobe/field.schemas.js';
import { mediaSizeSchema, uploadSchema } from './media.schemas.js';
import { readImage, uploadImage } from './media.service.js';

const MAX_UPLOAD_BYTES = 10 * MEBIBYTE;

const uploadMediaRoute = defineRoute(
  {
    operationId: 'uploadMedia',
    method: 'post',
    path: '/media',
    summary: 'Upload an image',
    request: { body: uploadSchema },
    bodyFormat: 'multipart',
    maxBodyBytes: MAX_UPLOAD_BYTES,
    response: defineJsonResponse(z.object({ key: mediaKeySchema }), 201),
    errors: ['unsupported_media_type', 'corrupt_image', 'storage_limit_reached'],
    rateLimit: 'upload',
  },
  async ({ userId, body }, services) => ({ key: await uploadImage(services, userId, body.file) }),
);

const getMediaRoute = defineRoute(
  {
    operationId: 'getMedia',
    method: 'get',
    path: '/media/{key}',
    summary: 'Download an image',
    request: {
      params: z.object({ key: mediaKeySchema }),
      query: z.object({ size: mediaSizeSchema.default('full') }),
    },
    response: imageResponse,
    errors: ['not_found'],
  },
  async ({ userId, params, query, response }, services) => {
    const image = await readImage(services, userId, params.key, query.size);
    response.set('Cache-Control', 'private, max-age=31536000, immutable').vary('Authorization');
    return image;
  },
);

export const mediaRoutes = [uploadMediaRoute, getMediaRoute];
