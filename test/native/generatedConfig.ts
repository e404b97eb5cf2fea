import { execFileSync } from 'node:child_process';

/** Returns what the config plugins generate: `ios.infoPlist`, `ios.entitlements` and `android.manifest`. */
export function readGeneratedConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output)._internal.modResults;
}
