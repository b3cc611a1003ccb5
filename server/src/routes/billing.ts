import type { FastifyInstance } from 'fastify';
import {
  receiptSchema,
  STORE_NAMES,
  STORE_NOTIFICATIONS_PATH,
  VERIFY_PURCHASE_PATH,
  type PurchaseState,
} from '../../../src/wire/billing';
import { parseRequest } from '../api-error';
import { createBillingService } from '../billing/billing-service';
import { systemStoreNetwork, type StoreNetwork } from '../billing/store-network';
import { HOUR_MS, type Budget } from '../budgets/budgets';
import type { ServerContext } from '../context';
import { scheduleRowExpiry } from '../db/expiry';
import { premiumPurchases } from '../db/schema/billing';

export async function registerBillingRoutes(
  app: FastifyInstance,
  context: ServerContext,
  network: StoreNetwork = systemStoreNetwork,
): Promise<void> {
  const service = await createBillingService(context, network);
  const { checksPerHour, notificationsPerHour } = context.settings.billing;
  const checkBudget: Budget = { name: 'purchase-check', limit: checksPerHour, windowMs: HOUR_MS };
  const notificationBudget: Budget = {
    name: 'store-notification',
    limit: notificationsPerHour,
    windowMs: HOUR_MS,
  };
  scheduleRowExpiry(app, context, premiumPurchases);

  app.post(VERIFY_PURCHASE_PATH, async (request): Promise<PurchaseState> => {
    const receipt = parseRequest(receiptSchema, request.body);
    await context.budgets.charge(request, checkBudget);
    return service.verifyReceipt(receipt);
  });

  for (const store of STORE_NAMES) {
    // Both stores send a notification again after an error status.
    app.post(`${STORE_NOTIFICATIONS_PATH}/${store}`, async (request, reply) => {
      await context.budgets.charge(request, notificationBudget);
      await service.handleNotification(store, request);
      return reply.code(204).send();
    });
  }
}
