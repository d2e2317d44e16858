import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import * as z from 'zod/mini';

import { LOG_LEVELS, type LogOptions } from './http/logging';

interface Configuration {
  databaseUrl: string;
  restoreCodeSecret: string;
  productId: string;
  apple: { bundleId: string; appAppleId: number; rootCertificates: Buffer[] };
  google: { packageName: string; clientEmail: string; privateKey: string };
  trustedProxies: string[];
  packDirectory: string;
  host: string;
  port: number;
  logLevel: LogOptions['level'];
}

const textSchema = z.string().check(z.minLength(1, 'must not be empty'));
const codedErrorSchema = z.object({ code: z.string() });
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const serviceAccountSchema = z.object({ client_email: textSchema, private_key: textSchema });

/** Returns a schema that converts a variable with `parse` and reports `message` if that throws. */
function createParsedSchema<Output>(
  message: string,
  parse: (value: string) => Output,
): z.ZodMiniType<Output, string> {
  return z.pipe(
    textSchema,
    z.transform((value, context) => {
      try {
        return parse(value);
      } catch (error) {
        // Only the code, such as ENOENT, is reported, because the error's text can quote a secret.
        const cause = z.validate(codedErrorSchema, error) ? ` (${error.code})` : '';
        context.issues.push({ code: 'custom', message: `${message}${cause}`, input: value });
        return z.NEVER;
      }
    }),
  );
}

const configurationSchema = z.object({
  DATABASE_URL: z.string().check(z.regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL')),
  RESTORE_CODE_SECRET: z.string().check(z.minLength(32, 'must have at least 32 characters')),
  PRODUCT_ID: textSchema,
  APPLE_BUNDLE_ID: textSchema,
  APPLE_APP_ID: createParsedSchema('must be a positive integer', (value) =>
    z.int().check(z.positive()).parse(Number(value)),
  ),
  APPLE_ROOT_CERTIFICATE_FILES: createParsedSchema('must list readable X.509 files', (value) =>
    splitList(value).map((filePath) => new X509Certificate(readFileSync(filePath)).raw),
  ),
  GOOGLE_PACKAGE_NAME: textSchema,
  GOOGLE_SERVICE_ACCOUNT_FILE: createParsedSchema(
    'must be a readable JSON key file with a valid private_key',
    readServiceAccount,
  ),
  TRUSTED_PROXIES: createParsedSchema('must be "none" or list IP addresses or ranges', (value) =>
    value === 'none' ? [] : z.array(proxySchema).parse(splitList(value)),
  ),
  PACK_DIRECTORY: z._default(textSchema, 'content/dist'),
  HOST: z._default(textSchema, '0.0.0.0'),
  PORT: z._default(
    createParsedSchema('must be an integer from 0 to 65535', (value) =>
      z.int().check(z.gte(0), z.lte(65_535)).parse(Number(value)),
    ),
    8787,
  ),
  LOG_LEVEL: z._default(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`), 'info'),
});

function readServiceAccount(filePath: string): z.infer<typeof serviceAccountSchema> {
  const account = serviceAccountSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
  // Throws on a malformed key, which Google's client would report only at the first purchase.
  createPrivateKey(account.private_key);
  return account;
}

function splitList(value: string): string[] {
  return value.split(',').map((item) => item.trim());
}

/** Throws an error that names every missing or invalid variable, without its value. */
export function readConfiguration(environment: Record<string, string | undefined>): Configuration {
  const result = configurationSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `${name} ${environment[name] === undefined ? 'is not set' : message}`;
    });
    throw new Error(['Invalid configuration:', ...problems].join('\n  '));
  }
  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    restoreCodeSecret: variables.RESTORE_CODE_SECRET,
    productId: variables.PRODUCT_ID,
    apple: {
      bundleId: variables.APPLE_BUNDLE_ID,
      appAppleId: variables.APPLE_APP_ID,
      rootCertificates: variables.APPLE_ROOT_CERTIFICATE_FILES,
    },
    google: {
      packageName: variables.GOOGLE_PACKAGE_NAME,
      clientEmail: variables.GOOGLE_SERVICE_ACCOUNT_FILE.client_email,
      privateKey: variables.GOOGLE_SERVICE_ACCOUNT_FILE.private_key,
    },
    trustedProxies: variables.TRUSTED_PROXIES,
    packDirectory: variables.PACK_DIRECTORY,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
  };
}
