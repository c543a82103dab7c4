// Builds the Hermes bundles and prints their sizes. Fails when one holds development code or too many bytes of assets.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;
const MEGABYTE = 1_000_000;
const ASSET_BYTE_LIMIT = 3 * MEGABYTE;
// A source map names each module by its path from the repository root.
const ENTRY_SOURCE = '/index.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|benchmarks)\/|^\/src\/.*\.test\.tsx?$/;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

function readOutputJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));
}

function countOutputBytes(filePaths: string[]): number {
  return filePaths.reduce((sum, filePath) => sum + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size, 0);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / MEGABYTE).toFixed(2)} MB`;
}

/** Prints the sizes for `platform`, and returns its failures. */
function checkBundle(platform: Platform): string[] {
  const { bundle, assets } = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const assetByteCount = countOutputBytes(assets.map((asset) => asset.path));
  const bundleSize = formatMegabytes(countOutputBytes([bundle]));
  console.log(`${platform}: ${bundleSize} of Hermes bytecode, ${formatMegabytes(assetByteCount)} of fonts and images`);

  const failures = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `source=${source} is development code`);
  if (!bundle.endsWith('.hbc')) failures.push(`bundle=${bundle} is not Hermes bytecode`);
  if (!sources.includes(ENTRY_SOURCE)) failures.push(`source=${ENTRY_SOURCE} is not in the source map`);
  if (assetByteCount >= ASSET_BYTE_LIMIT) {
    failures.push(`asset_byte_count=${assetByteCount} is not below limit=${ASSET_BYTE_LIMIT}`);
  }
  return failures.map((failure) => `${platform}: ${failure}`);
}

execFileSync('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

const allFailures = PLATFORMS.flatMap(checkBundle);
allFailures.forEach((failure) => console.error(failure));
if (allFailures.length > 0) process.exit(1);
