import { z } from 'zod';

const epochDateSchema = z.int().transform((epochMs) => new Date(epochMs));

const environmentSchema = z.enum(['Production', 'Sandbox']);

export const transactionSchema = z.object({
  bundleId: z.string(),
  environment: environmentSchema,
  originalTransactionId: z.string(),
  productId: z.string(),
  purchaseDate: epochDateSchema,
  expiresDate: epochDateSchema,
  revocationDate: epochDateSchema.optional(),
  signedDate: epochDateSchema,
  appAccountToken: z.string().toLowerCase().optional(),
});

export const renewalInfoSchema = z.object({
  gracePeriodExpiresDate: epochDateSchema.optional(),
});

export const notificationBodySchema = z.object({ signedPayload: z.string() });

export const notificationSchema = z.object({
  data: z
    .object({
      bundleId: z.string(),
      environment: environmentSchema,
      appAppleId: z.int().optional(),
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});
