import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const PLATFORMS = ['ios', 'android'] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

interface NativeBundle {
  platform: (typeof PLATFORMS)[number];
  /** Size of the Hermes bytecode in millions of bytes. */
  sizeMb: number;
  /** Each module's path from the project root, with a leading slash. */
  modulePaths: string[];
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** A release export requires an https `API_BASE_URL`; the `.invalid` domain never resolves. */
export function runExpoExport(argumentText: string): void {
  execSync(`expo export ${argumentText}`, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', API_BASE_URL: 'https://api.regulars.invalid' },
  });
}

export function exportNativeBundles(outputDirectory: string): NativeBundle[] {
  runExpoExport(
    `--platform ios --platform android --source-maps --output-dir "${outputDirectory}"`,
  );
  const { fileMetadata } = metadataSchema.parse(
    readJson(path.join(outputDirectory, 'metadata.json')),
  );
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    return {
      platform,
      sizeMb: statSync(bundlePath).size / 1_000_000,
      modulePaths: sourceMapSchema.parse(readJson(`${bundlePath}.map`)).sources,
    };
  });
}
