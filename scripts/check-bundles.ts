// Exports the iOS and Android bundles, and fails if either holds a file from dev/.
import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

const MOBILE_DIRECTORY = path.resolve(__dirname, '../apps/mobile');
const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|apps\/mobile\/tests)\/|\/node_modules\/(sql\.js|react-native-web)\//;

const execFileAsync = promisify(execFile);

async function exportBundle(platform: string): Promise<void> {
  const options = [
    `--platform=${platform}`,
    `--output-dir=dist/${platform}`,
    '--source-maps',
    // On two cores, one process per platform is faster than Metro's worker pool.
    '--max-workers=1',
  ];
  await execFileAsync('npx', ['expo', 'export', ...options], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://sheave.example.com' },
  });
}

function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join(
    MOBILE_DIRECTORY,
    `dist/${platform}/_expo/static/js/${platform}`,
  );
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
          .sources,
    );
}

async function checkBundle(platform: string): Promise<void> {
  await exportBundle(platform);
  const sources = listBundledSources(platform);
  if (!sources.includes('/apps/mobile/index.tsx')) {
    throw new Error(
      `${platform} source map does not list /apps/mobile/index.tsx`,
    );
  }
  const forbiddenSources = sources.filter((source) =>
    FORBIDDEN_SOURCE_PATTERN.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${platform} bundle holds dev-only files: ${forbiddenSources.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

void Promise.all(PLATFORMS.map(checkBundle));
