import path from 'node:path';

import { XMLValidator } from 'fast-xml-parser';

import { LOCALES } from '@/shared/i18n';

import { listProjectFiles, readProjectFile } from '../support/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const WIDGET_LIBRARY_DIRECTORY = 'node_modules/react-native-android-widget/android/src/main';
const LIBRARY_SOURCE_DIRECTORIES = [
  `${WIDGET_LIBRARY_DIRECTORY}/java`,
  'node_modules/react-native/ReactAndroid/src/main/java',
  'node_modules/react-native-screens/android/src/main/java',
];

const xmlPaths = listProjectFiles(MAIN_DIRECTORY, /\.xml$/);
const kotlinSource = listProjectFiles(MAIN_DIRECTORY, /\.kt$/).map(readProjectFile).join('\n');
const manifest = readProjectFile(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

function listMatches(text, pattern) {
  return [...new Set(Array.from(text.matchAll(pattern), match => match[1]))];
}

/** Returns `type/name` for each resource file and each entry of a values file. */
function listResources(directory) {
  return listProjectFiles(`${directory}/res`, /\.(xml|png)$/).flatMap(filePath => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    return type === 'values'
      ? Array.from(
          readProjectFile(filePath).matchAll(/<(\w+) name="([\w.]+)"/g),
          match => `${match[1]}/${match[2]}`,
        )
      : `${type}/${path.parse(filePath).name}`;
  });
}

it('has only well-formed XML', () => {
  expect(
    xmlPaths.filter(xmlPath => XMLValidator.validate(readProjectFile(xmlPath)) !== true),
  ).toEqual([]);
});

it.each(listMatches(manifest, /android:name="\.(\w+)"/g))(
  'declares the manifest class %s',
  className => {
    expect(kotlinSource).toMatch(new RegExp(`^class ${className}\\b`, 'm'));
  },
);

it.each(listMatches(xmlPaths.map(readProjectFile).join(), /[">]@(\w+\/[\w.]+)/g))(
  'has the resource %s',
  resource => {
    expect([MAIN_DIRECTORY, WIDGET_LIBRARY_DIRECTORY].flatMap(listResources)).toContain(resource);
  },
);

describe('a Kotlin import', () => {
  const libraryClasses = LIBRARY_SOURCE_DIRECTORIES.flatMap(directory =>
    listProjectFiles(directory, /\.(kt|java)$/).map(filePath =>
      filePath.slice(directory.length + 1).replace(/\.\w+$/, ''),
    ),
  );

  // Gradle generates the two excluded classes.
  it.each(
    listMatches(
      kotlinSource,
      /^import (com\.[a-z.]+(?!PackageList|ReactNativeApplicationEntryPoint)[A-Z]\w+)/gm,
    ),
  )('of %s exists in its library', className => {
    expect(libraryClasses).toContain(className.replaceAll('.', '/'));
  });
});

it.each(LOCALES)('has the widget picker text in %s', locale => {
  // Android resources use the legacy code of Indonesian.
  const directoryName = { en: 'values', id: 'values-in' }[locale] ?? `values-${locale}`;

  expect(readProjectFile(`${MAIN_DIRECTORY}/res/${directoryName}/strings.xml`)).toMatch(
    /widget_label.+widget_description/s,
  );
});

it('installs the widget library with its image provider patched', () => {
  const source = readProjectFile(
    `${WIDGET_LIBRARY_DIRECTORY}/java/com/reactnativeandroidwidget/RNWidgetImageProvider.java`,
  );

  expect(source).toContain('uri.getQueryParameter(TOKEN_KEY)');
});
