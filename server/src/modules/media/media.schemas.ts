import { z } from 'zod';

export const mediaSizeSchema = z.enum(['thumbnail', 'canvas', 'full']);
export type MediaSize = z.infer<typeof mediaSizeSchema>;

export const uploadSchema = z.object({
  file: z
    .custom<Buffer>((value) => Buffer.isBuffer(value), 'must be a file part')
    .meta({ type: 'string', format: 'binary', description: 'A JPEG or PNG image.' }),
});
