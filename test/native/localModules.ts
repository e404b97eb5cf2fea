import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MODULES_DIRECTORY = path.join(__dirname, '../../modules');
const PLATFORM_SOURCES = { apple: ['ios', '.swift'], android: ['android', '.kt'] };

export function listSourceFiles(extension, directory = MODULES_DIRECTORY) {
  return readdirSync(directory, { recursive: true })
    .filter((file) => file.endsWith(extension))
    .map((file) => path.join(directory, file));
}

/** Lists each module under `modules/` once per platform. A module's TypeScript declarations are its `index.ts`. */
export function listLocalModules() {
  return listSourceFiles('expo-module.config.json').flatMap((configPath) => {
    const directory = path.dirname(configPath);
    const config = JSON.parse(readFileSync(configPath, 'utf8'));
    return config.platforms.map((platform) => {
      const [sourceDirectory, extension] = PLATFORM_SOURCES[platform];
      return {
        name: path.basename(directory),
        platform,
        classNames: config[platform].modules,
        declarations: readFileSync(path.join(directory, 'index.ts'), 'utf8'),
        sources: listSourceFiles(extension, path.join(directory, sourceDirectory)).map((file) =>
          readFileSync(file, 'utf8'),
        ),
      };
    });
  });
}
