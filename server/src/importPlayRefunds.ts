import { readConfiguration } from './configuration';
import { createPostgresOrderRepository } from './database/postgresOrderRepository';
import { createOrderService } from './orders/orderService';
import { runCommand } from './runCommand';
import { createGooglePurchasesApi, createServiceAccountAuth } from './marketplaces/googleClient';
import { importVoidedPurchases } from './marketplaces/googleVoidedPurchases';

async function importPlayRefunds(): Promise<void> {
  const { databaseUrl, google, restoreCodeSecret } = readConfiguration(process.env);
  const auth = createServiceAccountAuth(google.clientEmail, google.privateKey);
  const repository = createPostgresOrderRepository(databaseUrl);
  const { recordPurchase } = createOrderService({ repository, restoreCodeSecret, verifiers: [] });
  try {
    const purchaseCount = await importVoidedPurchases(
      createGooglePurchasesApi({ auth }),
      google.packageName,
      recordPurchase,
    );
    console.log(`Recorded ${purchaseCount} voided Google Play purchases`);
  } finally {
    await repository.close();
  }
}

runCommand(importPlayRefunds);
