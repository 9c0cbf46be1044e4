import { z } from 'zod';

const dateSchema = z.iso.datetime({ offset: true }).transform((time) => new Date(time));
const accountIdentifiersSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() });

/** SubscriptionPurchaseV2 of the Play Developer API. */
export const playSubscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIdentifiersSchema.optional(),
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: accountIdentifiersSchema.optional(),
      expiredPurchaseToken: z.string().optional(),
    })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: dateSchema.optional(),
      offerDetails: z.object({ basePlanId: z.string() }).optional(),
    }),
  ),
});
export type PlaySubscription = z.infer<typeof playSubscriptionSchema>;

export const pushBodySchema = z.object({ message: z.object({ data: z.base64() }) });

const purchaseReferenceSchema = z.object({ purchaseToken: z.string() });

export const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseReferenceSchema.optional(),
  voidedPurchaseNotification: purchaseReferenceSchema.optional(),
});
