import { entitlementSchema, receiptRequestSchema } from '@anouta/core';
import { requireMember } from '../accounts/access';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/http-app';
import { getEntitlement } from './entitlement-rules';
import { redeemReceipt } from './purchase-rules';

const response = { 200: entitlementSchema };

export function registerPlanRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/plans/current', {
    schema: { summary: "The family's plan and search quota", response },
    handler: async (request) =>
      getEntitlement(context.database, await requireMember(context, request), context.getNow()),
  });

  app.post('/plans/receipts', {
    schema: { summary: 'Record a purchase or a restore', body: receiptRequestSchema, response },
    handler: async (request) =>
      redeemReceipt(context, await requireMember(context, request), request.body.receipt),
  });
}
