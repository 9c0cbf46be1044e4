import { z } from 'zod';
import { ApiError } from '../../http/api-error.js';
import { defineJsonResponse, emptyResponse } from '../../http/responses.js';
import { definePublicRoute, defineRoute } from '../../http/route.js';
import type { ApiServices } from '../../services.js';
import { createTextSchema } from '../../wardrobe/field.schemas.js';
import { entitlementSchema } from './entitlement.schemas.js';
import { readEntitlement } from './entitlement.service.js';
import { recordPurchase } from './purchase.service.js';
import { STORES, type Store, type StoreGateway } from './store-gateway.js';

const MAX_PROOF_LENGTH = 20_000;

const storeSchema = z.enum(STORES);

const purchaseProofSchema = z
  .object({
    store: storeSchema,
    proof: createTextSchema(MAX_PROOF_LENGTH).describe(
      "Apple's signed transaction or Google's purchase token.",
    ),
  })
  .meta({ id: 'PurchaseProof' });

function getGateway({ storeGateways }: ApiServices, store: Store): StoreGateway {
  const gateway = storeGateways[store];
  if (!gateway) throw new ApiError('service_unavailable', `store ${store} is not configured`);
  return gateway;
}

const submitPurchaseRoute = defineRoute(
  {
    operationId: 'submitPurchase',
    method: 'post',
    path: '/billing/purchases',
    summary: 'Verify a purchase with its store and return the resulting entitlement',
    request: { body: purchaseProofSchema },
    response: defineJsonResponse(entitlementSchema),
    errors: ['invalid_purchase', 'purchase_in_use'],
    rateLimit: 'purchase',
  },
  async ({ body, userId }, services) => {
    const gateway = getGateway(services, body.store);
    const purchase = await gateway.verifyPurchase(body.proof);
    const ownerId = await recordPurchase(services.database, gateway, purchase, userId);
    if (ownerId !== userId) {
      throw new ApiError('purchase_in_use', 'the purchase belongs to another account');
    }
    return readEntitlement(services.database, userId, services.clock.now());
  },
);

const receiveNotificationRoute = definePublicRoute(
  {
    operationId: 'receiveStoreNotification',
    method: 'post',
    path: '/billing/notifications/{store}',
    summary: 'Receive an App Store Server Notification V2 or an authenticated Pub/Sub push',
    request: { params: z.object({ store: storeSchema }), body: z.looseObject({}) },
    response: emptyResponse,
    errors: ['invalid_purchase'],
    rateLimit: 'storeNotification',
  },
  async ({ params, body, request }, services) => {
    const gateway = getGateway(services, params.store);
    const authorizationHeader = request.get('Authorization');
    const purchase = await gateway.verifyNotification({ body, authorizationHeader });
    if (purchase) await recordPurchase(services.database, gateway, purchase, null);
  },
);

export const billingRoutes = [submitPurchaseRoute, receiveNotificationRoute];
