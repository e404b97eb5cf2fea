const { IOSConfig } = require('expo/config-plugins');
const { readFileSync } = require('node:fs');

/** Xcode extracts App Intents metadata from the app target only, so this source cannot be in a pod. */
module.exports = function withAppIntents(config) {
  return IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: 'SconceIntents.swift',
    contents: readFileSync(
      require.resolve('../modules/command-bridge/app-target/SconceIntents.swift'),
      'utf8',
    ),
    overwrite: true,
  });
};
