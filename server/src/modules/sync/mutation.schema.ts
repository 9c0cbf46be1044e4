import { z } from 'zod';
import { idSchema } from '../../wardrobe/field.schemas.js';

export type MutationSchema<Type extends string, Args extends z.ZodType> = z.ZodObject<{
  id: typeof idSchema;
  type: z.ZodLiteral<Type>;
  rowId: z.ZodType<string>;
  args: Args;
}>;

/** Declares a mutation of one row. `type` is `<entity>.<action>`. */
export function defineMutationSchema<Type extends string, Args extends z.ZodType>(
  type: Type,
  args: Args,
  rowId: z.ZodType<string> = idSchema,
): MutationSchema<Type, Args> {
  return z.object({ id: idSchema, type: z.literal(type), rowId, args });
}

export const emptyArgsSchema = z.strictObject({});
