import { z } from 'zod';
import { timestampSchema } from '../../wardrobe/field.schemas.js';
import { PAID_PLANS } from './store-gateway.js';

export const entitlementSchema = z
  .object({
    plan: z.enum(['free', ...PAID_PLANS]),
    active: z.boolean().describe('The plan is paid and has not expired.'),
    expiresAt: timestampSchema.nullable(),
    freeItemLimit: z.int().describe('Applies while active is false.'),
    freeOutfitLimit: z.int().describe('Applies while active is false.'),
    monthlyJobLimit: z.int().describe('Applies while active is true.'),
    usedJobCount: z.int(),
    usageMonth: z.string().describe("YYYY-MM of usedJobCount, in the user's time zone."),
  })
  .meta({ id: 'Entitlement' });
export type Entitlement = z.infer<typeof entitlementSchema>;
