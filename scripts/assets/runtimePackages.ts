import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod/mini';

const manifestSchema = z.object({
  name: z.string(),
  license: z.optional(z.string()),
  author: z.optional(z.union([z.string(), z.object({ name: z.string() })])),
  dependencies: z.optional(z.record(z.string(), z.string())),
});

export interface InstalledPackage {
  directory: string;
  manifest: z.infer<typeof manifestSchema>;
}

/** Build tools, types and Node-only packages that the app's libraries list as `dependencies`. */
const EXCLUDED_PACKAGE_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^babel-/,
  /^(@types\/.*|sf-symbols-typescript|type-fest)$/,
  /^(@expo\/expo-modules-macros-plugin|@jest\/schemas)$/,
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build-cache-provider|metro.*|plist)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(expo-modules-autolinking|hermes-compiler|metro-source-map|react-devtools-core)$/,
  /^(chalk|commander|convert-source-map|loose-envify|tinyglobby|ws|xml2js|yargs)$/,
  /^(follow-redirects|form-data|https-proxy-agent)$/,
];

function readPackage(directory: string): InstalledPackage {
  const manifestText = readFileSync(path.join(directory, 'package.json'), 'utf8');
  return { directory, manifest: manifestSchema.parse(JSON.parse(manifestText)) };
}

/** Follows Node's lookup; `require.resolve` fails where `exports` omits package.json. */
export function findPackageDirectory(packageName: string, startDirectory: string): string {
  const candidateDirectory = path.join(startDirectory, 'node_modules', packageName);
  if (existsSync(candidateDirectory)) return candidateDirectory;
  const parentDirectory = path.dirname(startDirectory);
  if (parentDirectory === startDirectory) {
    throw new Error(`Package "${packageName}" is not installed. Run npm ci.`);
  }
  return findPackageDirectory(packageName, parentDirectory);
}

/** Lists the direct and transitive `dependencies` of `projectRoot` that can ship in the app. */
export function listRuntimePackages(projectRoot: string): InstalledPackage[] {
  const packagesByDirectory = new Map<string, InstalledPackage>();

  function addDependencies(dependent: InstalledPackage): void {
    for (const packageName of Object.keys(dependent.manifest.dependencies ?? {})) {
      if (EXCLUDED_PACKAGE_PATTERNS.some((pattern) => pattern.test(packageName))) continue;
      const directory = findPackageDirectory(packageName, dependent.directory);
      if (packagesByDirectory.has(directory)) continue;
      const dependency = readPackage(directory);
      packagesByDirectory.set(directory, dependency);
      addDependencies(dependency);
    }
  }

  addDependencies(readPackage(projectRoot));
  return [...packagesByDirectory.values()];
}
