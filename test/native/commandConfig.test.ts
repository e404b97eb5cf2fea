import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { COMMAND_EXAMPLES } from '../../src/components/commands/commandExamples';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sconce-prebuild-'));

function readOutputFile(filePath) {
  return readFileSync(path.join(outputDirectory, filePath), 'utf8');
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json'])
    copyFileSync(path.join(ROOT_DIRECTORY, name), path.join(outputDirectory, name));
  for (const name of ['assets', 'modules', 'node_modules', 'plugins'])
    symlinkSync(path.join(ROOT_DIRECTORY, name), path.join(outputDirectory, name), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('the generated iOS project compiles the intents source', () => {
  expect(readOutputFile('ios/Sconce.xcodeproj/project.pbxproj')).toContain('SconceIntents.swift in Sources');
});

test.each(Object.values(COMMAND_EXAMPLES))(
  '“$title” has an App Shortcut with its link’s parameters',
  ({ title, link }) => {
    const source = readOutputFile('ios/Sconce/SconceIntents.swift');
    const { host, searchParams } = new URL(link);
    const parameterPattern = [...searchParams.keys()].map((name) => `"${name}": `).join('.*');

    expect(source).toContain(`"${title} in \\(.applicationName)"`);
    expect(source).toMatch(new RegExp(`enqueueRequest\\("${host}", \\[${parameterPattern}`));
  },
);

test('the intents and the bridge use the same queue key', () => {
  const [declaration] = readOutputFile('ios/Sconce/SconceIntents.swift').match(/let queueKey = .+/);

  expect(readOutputFile('modules/command-bridge/ios/CommandBridgeModule.swift')).toContain(declaration);
});

test.each([
  /action\.SET_TIMER"\/>\s*<category android:name="android\.intent\.category\.DEFAULT"/,
  /action\.SET_ALARM"\/>\s*<category android:name="android\.intent\.category\.DEFAULT"/,
  /android:scheme="sconce"/,
  /permission\.RECORD_AUDIO"\/>/,
])('the Android manifest matches %s', (pattern) => {
  expect(readOutputFile('android/app/src/main/AndroidManifest.xml')).toMatch(pattern);
});
