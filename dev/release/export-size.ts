import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

type Platform = 'android' | 'ios';

/** Sizes in bytes. `total` is the bytecode plus the fonts and images that it references. */
interface ExportSize {
  bytecode: number;
  total: number;
}

interface ExportMetadata {
  fileMetadata: Partial<Record<Platform, { bundle: string; assets: { path: string }[] }>>;
}

export const ANDROID_SIZE_LIMITS: ExportSize = { bytecode: 6_000_000, total: 7_500_000 };

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Measures the output of `expo export` for one platform. */
export function measureExport(outputDirectory: string, platform: Platform): ExportSize {
  const metadata: ExportMetadata = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  const files = metadata.fileMetadata[platform];
  if (!files) throw new Error(`${outputDirectory} contains no export for ${platform}`);

  const getFileSize = (path: string): number => statSync(join(outputDirectory, path)).size;
  const bytecode = getFileSize(files.bundle);
  const assetPaths = new Set(files.assets.map(({ path }) => path));
  return { bytecode, total: [...assetPaths].reduce((sum, path) => sum + getFileSize(path), bytecode) };
}

export function findSizeViolations(androidSize: ExportSize): string[] {
  return (['bytecode', 'total'] as const)
    .filter((metric) => androidSize[metric] > ANDROID_SIZE_LIMITS[metric])
    .map(
      (metric) =>
        `Android ${metric} size of ${androidSize[metric]} bytes exceeds ${ANDROID_SIZE_LIMITS[metric]} bytes`,
    );
}
