import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { LAUNCH_MARK_SIZE } from '../../src/shared/theme/metrics';
import { createPalette, type ColorScheme } from '../../src/shared/theme/palettes';
import { createVectorDrawable, GRID_SIZE, renderPng, traceMark } from './mark';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Nawa/Images.xcassets';

// The launch screen appears before storage is read, so it uses the default theme.
const PALETTES = { light: createPalette('fajr', 'light'), dark: createPalette('fajr', 'dark') };
const COLOR_SCHEMES: ColorScheme[] = ['light', 'dark'];
const ICON_BACKGROUND = PALETTES.light.foreground;
const ICON_FOREGROUND = PALETTES.dark.foreground;

const IOS_SCALES = [2, 3];
const IOS_APPEARANCES = { light: undefined, dark: [{ appearance: 'luminosity', value: 'dark' }] };

function writeOutput(relativePath: string, content: string | Buffer): void {
  const outputPath = path.join(PROJECT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
}

function writeJson(relativePath: string, value: object): void {
  writeOutput(relativePath, `${JSON.stringify(value, null, 2)}\n`);
}

function writeAndroidColors(directoryName: string, colors: Record<string, string>): void {
  const lines = Object.entries(colors).map(
    ([name, value]) => `    <color name="${name}">${value}</color>\n`,
  );
  writeOutput(
    `${ANDROID_DIRECTORY}/${directoryName}/colors.xml`,
    `<resources>\n${lines.join('')}</resources>\n`,
  );
}

function writeAssetContents(assetName: string, contents: object): void {
  writeJson(`${IOS_DIRECTORY}/${assetName}/Contents.json`, {
    ...contents,
    info: { author: 'xcode', version: 1 },
  });
}

async function writeAndroidResources(pathData: string): Promise<void> {
  // Canvas sizes are Android's own, in dp, for adaptive, status bar and splash screen icons.
  const drawables = {
    ic_launcher_foreground: { canvasSize: 108, markSize: 42, color: ICON_FOREGROUND },
    ic_notification: { canvasSize: 24, markSize: 21, color: '#FFFFFF' },
    launch_mark: { canvasSize: 288, markSize: LAUNCH_MARK_SIZE, color: '@color/launch_foreground' },
  };
  for (const [name, image] of Object.entries(drawables)) {
    writeOutput(
      `${ANDROID_DIRECTORY}/drawable/${name}.xml`,
      createVectorDrawable({ pathData, ...image }),
    );
  }

  // Android 7 has no adaptive icons and scales this one down.
  const legacyIcon = { pathData, canvasSize: 192, markSize: 112, color: ICON_FOREGROUND };
  writeOutput(
    `${ANDROID_DIRECTORY}/mipmap-xxxhdpi/ic_launcher.png`,
    await renderPng(legacyIcon, ICON_BACKGROUND),
  );

  const { light, dark } = PALETTES;
  writeAndroidColors('values', {
    icon_background: ICON_BACKGROUND,
    launch_background: light.background,
    launch_foreground: light.foreground,
  });
  writeAndroidColors('values-night', {
    launch_background: dark.background,
    launch_foreground: dark.foreground,
  });
}

async function writeIosAssets(pathData: string): Promise<void> {
  const icon = { pathData, canvasSize: 1024, markSize: 616, color: ICON_FOREGROUND };
  writeOutput(
    `${IOS_DIRECTORY}/AppIcon.appiconset/icon.png`,
    await renderPng(icon, ICON_BACKGROUND),
  );
  writeAssetContents('AppIcon.appiconset', {
    images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
  });

  const images = [];
  const colors = [];
  for (const colorScheme of COLOR_SCHEMES) {
    const { background, foreground } = PALETTES[colorScheme];
    const variant = { idiom: 'universal', appearances: IOS_APPEARANCES[colorScheme] };
    const [red, green, blue] = Array.from(background.matchAll(/\w\w/g), ([byte]) => `0x${byte}`);
    colors.push({
      ...variant,
      color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } },
    });

    for (const scale of IOS_SCALES) {
      const size = LAUNCH_MARK_SIZE * scale;
      const filename = `${colorScheme}@${scale}x.png`;
      const png = await renderPng({
        pathData,
        canvasSize: size,
        markSize: size,
        color: foreground,
      });
      writeOutput(`${IOS_DIRECTORY}/LaunchMark.imageset/${filename}`, png);
      images.push({ ...variant, filename, scale: `${scale}x` });
    }
  }
  writeAssetContents('LaunchMark.imageset', { images });
  writeAssetContents('LaunchBackground.colorset', { colors });
}

async function generateIcons(): Promise<void> {
  const pathData = await traceMark(path.join(PROJECT_DIRECTORY, 'assets/art/mark.png'));
  // The home widget cannot tint an image, so it draws the mark from this path.
  writeJson('assets/art/mark.json', { gridSize: GRID_SIZE, pathData });
  await writeAndroidResources(pathData);
  await writeIosAssets(pathData);
}

void generateIcons();
