import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
/** Source maps give each module's path from the project's root. */
const DEV_ONLY = /^\/dev\/|\/node_modules\/(sql\.js|maplibre-gl|@maplibre)\//;
/** The centroids are compiled into the bundle, so the export itself fails without them. */
const BOUNDARY_FILES = ['lookup.bin', 'municipalities.geojson', 'prefectures.geojson'];

type Platform = (typeof PLATFORMS)[number];
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }> };
type Bundle = { sizeBytes: number; modules: string[]; assets: Buffer[] };

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function readBundle(folder: string, platform: Platform): Bundle {
  const { bundle, assets } = readJson<ExportMetadata>(join(folder, 'metadata.json')).fileMetadata[platform];
  const assetPaths = new Set(assets.map((asset) => asset.path));
  return {
    sizeBytes: statSync(join(folder, bundle)).size,
    modules: readJson<{ sources: string[] }>(join(folder, `${bundle}.map`)).sources,
    assets: [...assetPaths].map((path) => readFileSync(join(folder, path))),
  };
}

function faultsOf({ modules, assets }: Bundle): string[] {
  const missing = BOUNDARY_FILES.filter((name) => {
    const built = readFileSync(join('assets/boundaries', name));
    return !assets.some((asset) => asset.equals(built));
  });
  return [
    ...missing.map((name) => `${name} is missing`),
    ...modules.filter((path) => DEV_ONLY.test(path)).map((path) => `${path} is for development only`),
  ];
}

function megabytes(bytes: number): string {
  return `${(bytes / 1e6).toFixed(1)} MB`;
}

const folder = mkdtempSync(join(tmpdir(), 'machizome-export-'));
try {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('npx', ['expo', 'export', ...platformFlags, '--output-dir', folder, '--source-maps'], {
    stdio: 'inherit',
  });

  for (const platform of PLATFORMS) {
    const bundle = readBundle(folder, platform);
    const assetBytes = bundle.assets.reduce((sum, asset) => sum + asset.length, 0);
    console.log(`${platform}: bundle ${megabytes(bundle.sizeBytes)}, assets ${megabytes(assetBytes)}`);

    for (const fault of faultsOf(bundle)) {
      console.error(`${platform}: ${fault}`);
      process.exitCode = 1;
    }
  }
} finally {
  rmSync(folder, { recursive: true, force: true });
}
