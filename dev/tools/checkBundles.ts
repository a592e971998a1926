// Checks the output of `npm run build`, in dist/ under the working directory.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;
const MAX_ANDROID_BYTES = 8_500_000;
const ENTRY_SOURCE = '/index.tsx';
// Source maps omit JSON modules. ESLint's import/no-restricted-paths covers those.
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e|server)\/|\/node_modules\/zod\//;

type Platform = (typeof PLATFORMS)[number];

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

interface ExportMetadata {
  fileMetadata: Partial<Record<Platform, PlatformFiles>>;
}

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function sumFileSizes(relativePaths: string[]): number {
  return [...new Set(relativePaths)]
    .map((relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size)
    .reduce((total, size) => total + size, 0);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Prints the sizes for `platform` and returns one message for each failed check. */
function checkBundle(platform: Platform, metadata: ExportMetadata): string[] {
  const files = metadata.fileMetadata[platform];
  if (!files) return [`${platform}: metadata.json lists no bundle`];

  const { sources } = readOutputJson(`${files.bundle}.map`) as { sources: string[] };
  const bundleBytes = sumFileSizes([files.bundle]);
  const assetBytes = sumFileSizes(files.assets.map((asset) => asset.path));
  const totalBytes = bundleBytes + assetBytes;
  console.log(
    `${platform}: ${sources.length} modules, ${formatMegabytes(bundleBytes)} bytecode + ` +
      `${formatMegabytes(assetBytes)} assets = ${formatMegabytes(totalBytes)}`,
  );

  const errors = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `${platform}: the bundle contains ${source}`);
  // This also fails when the path format changes, which would disable the pattern above.
  if (!sources.includes(ENTRY_SOURCE)) {
    errors.push(`${platform}: the source map does not list ${ENTRY_SOURCE}`);
  }
  if (platform === 'android' && totalBytes > MAX_ANDROID_BYTES) {
    errors.push(`android: ${totalBytes} bytes exceed the limit of ${MAX_ANDROID_BYTES}`);
  }
  return errors;
}

const exportMetadata = readOutputJson('metadata.json') as ExportMetadata;
const errorMessages = PLATFORMS.flatMap((platform) => checkBundle(platform, exportMetadata));
if (errorMessages.length > 0) {
  console.error(errorMessages.join('\n'));
  process.exitCode = 1;
}
