import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;

/** A source map names each module by its path from the project root, with a leading slash. */
const APP_MODULE = '/src/App.tsx';
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.tsx?$/;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

execSync(
  `expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', API_BASE_URL: 'https://api.regulars.invalid' },
  },
);

const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));
for (const platform of PLATFORMS) {
  const { bundle } = fileMetadata[platform];
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundle}.map`));
  const sizeMb = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1_000_000;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`);

  if (!sources.includes(APP_MODULE)) {
    throw new Error(
      `source map of platform=${platform} does not list ${APP_MODULE}; its path format has changed`,
    );
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0) {
    throw new Error(
      `bundle of platform=${platform} contains development modules: ${developmentModules.join(', ')}`,
    );
  }
}
