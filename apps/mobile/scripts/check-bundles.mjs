// Usage: node check-bundles.mjs EXPORT_DIRECTORY
// Fails when a source map of the export lists a module from dev/, test/, e2e/ or bench/.
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

function listSources(sourceMap) {
  return sourceMap.sources ?? sourceMap.sections.flatMap((section) => listSources(section.map));
}

const exportDirectory = process.argv[2];
const modulePaths = globSync('**/*.map', { cwd: exportDirectory })
  .flatMap((mapPath) => listSources(JSON.parse(readFileSync(path.join(exportDirectory, mapPath)))))
  .filter((modulePath) => !modulePath.includes('node_modules/'));
if (!modulePaths.some((modulePath) => modulePath.includes('launch-application'))) {
  throw new Error(`${exportDirectory} has no source map of the app: export with --source-maps`);
}

const fakePaths = modulePaths.filter((modulePath) =>
  /(^|\/)(dev|test|e2e|bench)\//.test(modulePath),
);
if (fakePaths.length > 0) {
  throw new Error(`${exportDirectory} contains development modules: ${fakePaths.join(', ')}`);
}
console.log(`${exportDirectory}: none of ${modulePaths.length} project modules is a fake`);
