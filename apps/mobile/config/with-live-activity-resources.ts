/// <reference types="node" />
/**
 * Adds the kind icons and the digits' font to the widget extension that expo-widgets generates, so
 * that the Live Activity matches the map. List it before expo-widgets: mods run in reverse order.
 */
import configPlugins, { type ConfigPlugin } from 'expo/config-plugins';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { KIND_GLYPH_PATHS } from '../src/ui/kind-glyphs.ts';
import { KIND_COLORS, RADIUS } from '../src/ui/theme.ts';

const loadModule = createRequire(import.meta.url);
// Node's default import of this CommonJS package would be the whole exports object.
const { default: plist } = loadModule('@expo/plist') as typeof import('@expo/plist');

const TARGET_NAME = 'ExpoWidgetsTarget';
const CATALOG_NAME = 'KindIcons.xcassets';
const FONT_MODULE = '@expo-google-fonts/chakra-petch/600SemiBold/ChakraPetch_600SemiBold.ttf';
const FONT_FILE_NAME = path.basename(FONT_MODULE);

/** The methods used of the `xcode` package, which has no type declarations. */
interface XcodeProject {
  findTargetKey(name: string): string | null;
  hasFile(filePath: string): object | false;
  addBuildPhase(filePaths: string[], phaseType: string, name: string, targetKey: string): void;
}

function renderKindIcon(kind: keyof typeof KIND_COLORS): string {
  const { fill, glyph } = KIND_COLORS[kind];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="32" height="32" viewBox="0 0 32 32">
  <rect width="32" height="32" rx="${RADIUS.control}" fill="${fill}"/>
  <path transform="translate(4 4)" fill="${glyph}" fill-rule="evenodd" d="${KIND_GLYPH_PATHS[kind]}"/>
</svg>`;
}

function writeCatalogContents(directory: string, contents: object): void {
  fs.mkdirSync(directory, { recursive: true });
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } });
  fs.writeFileSync(path.join(directory, 'Contents.json'), json);
}

function writeIconCatalog(catalogDirectory: string): void {
  writeCatalogContents(catalogDirectory, {});
  for (const kind of Object.keys(KIND_COLORS) as (keyof typeof KIND_COLORS)[]) {
    const imageDirectory = path.join(catalogDirectory, `${kind}.imageset`);
    writeCatalogContents(imageDirectory, {
      images: [{ filename: 'icon.svg', idiom: 'universal' }],
      properties: { 'preserves-vector-representation': true },
    });
    fs.writeFileSync(path.join(imageDirectory, 'icon.svg'), renderKindIcon(kind));
  }
}

function installFont(targetDirectory: string): void {
  fs.copyFileSync(loadModule.resolve(FONT_MODULE), path.join(targetDirectory, FONT_FILE_NAME));
  const infoPlistPath = path.join(targetDirectory, 'Info.plist');
  const infoPlist = plist.parse(fs.readFileSync(infoPlistPath, 'utf8')) as object;
  fs.writeFileSync(infoPlistPath, plist.build({ ...infoPlist, UIAppFonts: [FONT_FILE_NAME] }));
}

const withLiveActivityResources: ConfigPlugin = (expoConfig) =>
  configPlugins.withXcodeProject(expoConfig, (config) => {
    const project = config.modResults as XcodeProject;
    const targetKey = project.findTargetKey(TARGET_NAME);
    if (!targetKey) throw new Error(`The Xcode project has no target named ${TARGET_NAME}.`);

    const targetDirectory = path.join(config.modRequest.platformProjectRoot, TARGET_NAME);
    writeIconCatalog(path.join(targetDirectory, CATALOG_NAME));
    installFont(targetDirectory);

    if (project.hasFile(CATALOG_NAME)) return config;
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetKey);
    for (const filepath of [CATALOG_NAME, FONT_FILE_NAME]) {
      configPlugins.IOSConfig.XcodeUtils.addResourceFileToGroup({
        project,
        filepath,
        groupName: TARGET_NAME,
        targetUuid: targetKey,
        isBuildFile: true,
      });
    }
    return config;
  });

export default withLiveActivityResources;
