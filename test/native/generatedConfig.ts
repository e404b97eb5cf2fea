import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

function runExpoCommand(executable, args) {
  const output = execFileSync(process.execPath, [require.resolve(executable), ...args, '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output);
}

/** Returns what the config plugins generate: `ios.infoPlist`, `ios.entitlements` and `android.manifest`. */
export function readGeneratedConfig() {
  return runExpoCommand('expo/bin/cli', ['config', '--type', 'introspect'])._internal.modResults;
}

/** `platform` is `apple` or `android`. */
export function listLinkedModules(platform) {
  return runExpoCommand('expo/bin/autolinking', ['resolve', '--platform', platform]).modules;
}

/** Lists the permissions that Gradle merges from the manifests of linked npm packages. Maven artifacts are not read. */
export function listLibraryPermissions(expoModules) {
  const args = ['react-native-config', '--platform', 'android'];
  const { dependencies } = runExpoCommand('expo/bin/autolinking', args);
  return [
    ...expoModules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="(.+?)"/g)])
    .map(([, name]) => name);
}
