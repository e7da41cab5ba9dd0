// Exports the iOS and Android bundles, and fails if either holds a file from dev/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MOBILE_DIRECTORY = path.resolve(__dirname, '../apps/mobile');
const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|apps\/mobile\/tests)\/|\/node_modules\/(sql\.js|react-native-web)\//;

const platformOptions = PLATFORMS.flatMap((platform) => [
  '--platform',
  platform,
]);
// By default Metro uses only one of two cores.
const exportOptions = ['--source-maps', '--max-workers', '4'];
execFileSync('npx', ['expo', 'export', ...exportOptions, ...platformOptions], {
  cwd: MOBILE_DIRECTORY,
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://sheave.example.com' },
  stdio: 'inherit',
});

for (const platform of PLATFORMS) {
  const bundleDirectory = path.join(
    MOBILE_DIRECTORY,
    'dist/_expo/static/js',
    platform,
  );
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
          .sources,
    );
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
