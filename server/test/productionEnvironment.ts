import path from 'node:path';

import { createPackDirectory } from './packDirectory';
import { APPLE_APP_ID, appleSigner, APPLICATION_ID, PRODUCT_ID } from './storeFixtures';

/** Returns a complete configuration, whose files are in a temporary directory. */
export function createProductionEnvironment(databaseUrl: string) {
  const directory = createPackDirectory();
  directory.writeFile('root.cer', appleSigner.rootCertificate);
  // The key cannot sign, so a server with this configuration cannot contact Google.
  directory.writeFile('key.json', JSON.stringify({ client_email: 'test', private_key: 'invalid' }));

  const variables = {
    DATABASE_URL: databaseUrl,
    RESTORE_CODE_SECRET: 'test-restore-code-secret-of-32-characters',
    PRODUCT_ID,
    APPLE_BUNDLE_ID: APPLICATION_ID,
    APPLE_APP_ID: String(APPLE_APP_ID),
    APPLE_ROOT_CERTIFICATE_FILES: path.join(directory.path, 'root.cer'),
    GOOGLE_PACKAGE_NAME: APPLICATION_ID,
    GOOGLE_SERVICE_ACCOUNT_FILE: path.join(directory.path, 'key.json'),
    TRUSTED_PROXIES: 'none',
    PACK_DIRECTORY: directory.path,
    HOST: '127.0.0.1',
    PORT: '0',
  };
  return { variables, removeFiles: directory.removeDirectory };
}
