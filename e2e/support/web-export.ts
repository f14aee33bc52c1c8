import path from 'node:path';
import { execa } from 'execa';
import {
  OFFLINE_EXPO_ENVIRONMENT,
  OWN_BASE_MAP_ENVIRONMENT,
} from '../../apps/server/dev/expo-project.ts';

/** Exports an Expo project's web build, with source maps, and returns its directory. */
export async function exportWebBuild(projectDirectory: string): Promise<string> {
  const outputDirectory = path.join(projectDirectory, 'dist/test');
  await execa({
    cwd: projectDirectory,
    preferLocal: true,
    env: { ...OFFLINE_EXPO_ENVIRONMENT, ...OWN_BASE_MAP_ENVIRONMENT },
  })`expo export --platform web --source-maps --output-dir ${outputDirectory}`;
  return outputDirectory;
}
