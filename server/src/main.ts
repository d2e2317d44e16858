import { createApp } from './app';
import { readConfiguration } from './configuration';
import { migrateDatabase } from './database/migrateDatabase';
import { createPostgresOrderRepository } from './database/postgresOrderRepository';
import { shutDownServer } from './http/shutdown';
import { createCatalogReader } from './packs/packCatalog';
import { runCommand } from './runCommand';
import { createAppleVerifier } from './marketplaces/appleVerifier';
import { createGooglePurchasesApi, createServiceAccountAuth } from './marketplaces/googleClient';
import { createGoogleVerifier } from './marketplaces/googleVerifier';

async function startServer(): Promise<void> {
  const configuration = readConfiguration(process.env);
  const { apple, google, productId, databaseUrl, packDirectory } = configuration;

  // The server starts only with a valid pack of each tier.
  const readCatalog = createCatalogReader(packDirectory, console.error);
  await readCatalog();
  await migrateDatabase(databaseUrl);

  const repository = createPostgresOrderRepository(databaseUrl);
  const appleVerifier = createAppleVerifier({ ...apple, productId });
  const auth = createServiceAccountAuth(google.clientEmail, google.privateKey);
  const googleVerifier = createGoogleVerifier({
    purchasesApi: createGooglePurchasesApi({ auth }),
    packageName: google.packageName,
    productId,
  });
  const app = await createApp({
    repository,
    verifiers: [appleVerifier, googleVerifier],
    appleNotificationVerifier: appleVerifier,
    packDirectory,
    restoreCodeSecret: configuration.restoreCodeSecret,
    trustedProxies: configuration.trustedProxies,
    log: { level: configuration.logLevel },
  });
  app.addHook('onClose', () => repository.close());

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => runCommand(() => shutDownServer(app)));
  }
  await app.listen({ host: configuration.host, port: configuration.port });
}

runCommand(startServer);
