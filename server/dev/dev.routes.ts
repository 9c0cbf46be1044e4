import { z } from 'zod';
import { ApiError } from '../src/http/api-error.js';
import { defineJsonResponse, emptyResponse } from '../src/http/responses.js';
import { definePublicRoute, type Route } from '../src/http/route.js';
import { findOrCreateUser } from '../src/modules/account/user.service.js';
import { emailSchema, newSessionSchema } from '../src/modules/auth/auth.schemas.js';
import { createSession } from '../src/modules/auth/session.service.js';
import { devPlanSchema, setDevPlan } from './dev-plans.js';
import type { FakeMailSender } from './fake-mail-sender.js';
import type { StandIns } from './stand-ins.js';

function createLatestMailRoute(mailSender: FakeMailSender): Route {
  return definePublicRoute(
    {
      operationId: 'getLatestSignInCode',
      method: 'get',
      path: '/dev/mail/latest',
      summary: "Read an address's latest sign-in code",
      request: { query: z.object({ email: emailSchema }) },
      response: defineJsonResponse(z.object({ code: z.string() })),
    },
    ({ query }) => {
      const code = mailSender.getLatestCode(query.email);
      if (!code) throw new ApiError('not_found', `no code was sent to ${query.email}`);
      return Promise.resolve({ code });
    },
  );
}

const setEntitlementRoute = definePublicRoute(
  {
    operationId: 'setEntitlement',
    method: 'post',
    path: '/dev/entitlement',
    summary: "Set an account's plan, and create the account if it is missing",
    request: { body: z.object({ email: emailSchema, plan: devPlanSchema }) },
    response: emptyResponse,
  },
  async ({ body }, services) => {
    const user = await findOrCreateUser(services.database, body.email);
    await setDevPlan(services, user.id, body.plan);
  },
);

const createSessionRoute = definePublicRoute(
  {
    operationId: 'createDevSession',
    method: 'post',
    path: '/dev/session',
    summary: 'Sign in without a code, and create the account if it is missing',
    request: { body: z.object({ email: emailSchema }) },
    response: defineJsonResponse(newSessionSchema),
  },
  async ({ body }, services) =>
    createSession(services, await findOrCreateUser(services.database, body.email)),
);

export function createDevRoutes({ mailSender }: StandIns): Route[] {
  return [createLatestMailRoute(mailSender), setEntitlementRoute, createSessionRoute];
}
