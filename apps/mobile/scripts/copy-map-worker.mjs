// Metro does not bundle MapLibre's worker, so each Expo project serves it as a public file.
import { cpSync } from 'node:fs';

const WORKER_FILE_NAME = 'maplibre-gl-worker.mjs';
const source = new URL(import.meta.resolve(`maplibre-gl/dist/${WORKER_FILE_NAME}`));

for (const publicDirectory of ['../public', '../dev/public']) {
  cpSync(source, new URL(`${publicDirectory}/${WORKER_FILE_NAME}`, import.meta.url));
}
