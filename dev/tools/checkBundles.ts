import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['ios', 'android'];
/** Source paths are relative to the project root. */
const DEVELOPMENT_SOURCE = /^\/(dev|test|bench)\/|^\/(?!node_modules\/).*\.test\.tsx?$/;
const BYTES_PER_MB = 1e6;

/** Throws unless the platform's bundle is the production entry, with no development source. */
function checkBundle(outputDirectory: string, platform: string): void {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`The ${platform} export has no source map.`);

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(join(directory, mapName), 'utf8'),
  );
  if (!sources.includes('/index.ts')) throw new Error(`The ${platform} bundle lacks /index.ts.`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }

  const bundleName = mapName.replace(/\.map$/, '');
  const sizeMb = statSync(join(directory, bundleName)).size / BYTES_PER_MB;
  console.log(`${platform}: ${bundleName}, ${sizeMb.toFixed(1)} MB, no development source`);
}

function main(): void {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'posybook-export-'));
  const options = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // React Native ships no Hermes compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') options.push('--no-bytecode');
  try {
    execFileSync(
      'npx',
      ['expo', 'export', ...options, '--source-maps', '--output-dir', outputDirectory],
      { stdio: 'inherit' },
    );
    for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

main();
