import { generateKeyPairSync } from 'node:crypto';
import path from 'node:path';

import { createPackDirectory } from './packDirectory';
import { APPLE_APP_ID, appleSigner, APPLICATION_ID, PRODUCT_ID } from './marketplaceFixtures';

/** An X25519 key cannot sign, so a server that has one cannot contact Google. */
function generateNonSigningKey(): string {
  const { privateKey } = generateKeyPairSync('x25519');
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** Returns a complete configuration, whose files are in a temporary directory. */
export function createProductionEnvironment(
  databaseUrl: string,
  googleKey = generateNonSigningKey(),
) {
  const directory = createPackDirectory();
  directory.writeFile('root.cer', appleSigner.rootCertificate);
  directory.writeFile('key.json', JSON.stringify({ client_email: 'test', private_key: googleKey }));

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
