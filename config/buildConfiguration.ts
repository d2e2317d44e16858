import * as z from 'zod/mini';

import { version } from '../package.json';
import type { BuildConfiguration } from '../src/schemas/buildConfiguration';

/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'de.vierfeld.app';

const PRODUCT_ID = 'vierfeld_full';

const nonBlankTextSchema = z.string().check(z.trim(), z.minLength(1, 'must not be blank'));

const environmentSchema = z.object({
  VIERFELD_BACKEND_URL: z.url({ protocol: /^https$/, error: 'must be an HTTPS URL' }),
  VIERFELD_APP_STORE_ID: z.string().check(z.regex(/^\d+$/, "must be the app's numeric Apple ID")),
  VIERFELD_OPERATOR_NAME: nonBlankTextSchema,
  VIERFELD_OPERATOR_ADDRESS: nonBlankTextSchema,
  VIERFELD_OPERATOR_EMAIL: z.email('must be an email address'),
});

type Environment = Record<string, string | undefined>;

function parseEnvironment(environment: Environment): z.infer<typeof environmentSchema> {
  const result = environmentSchema.safeParse(environment);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const variableName = String(issue.path[0]);
    const value = environment[variableName];
    return `- ${variableName} ${value ? `${issue.message}, but is "${value}"` : 'is not set'}`;
  });
  throw new Error(
    ['Invalid build variables. Set them in .env.local (see docs/release.md):', ...problems].join(
      '\n',
    ),
  );
}

/**
 * Throws unless every build variable is valid. There are no defaults, because expo-constants
 * evaluates the app configuration again during the native build and embeds that result.
 */
export function readBuildConfiguration(environment: Environment): BuildConfiguration {
  const variables = parseEnvironment(environment);
  return {
    appVersion: version,
    backendUrl: variables.VIERFELD_BACKEND_URL,
    productId: PRODUCT_ID,
    marketplaceUrls: {
      ios: `https://apps.apple.com/app/id${variables.VIERFELD_APP_STORE_ID}`,
      android: `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`,
    },
    operator: {
      name: variables.VIERFELD_OPERATOR_NAME,
      address: variables.VIERFELD_OPERATOR_ADDRESS,
      email: variables.VIERFELD_OPERATOR_EMAIL,
    },
  };
}
