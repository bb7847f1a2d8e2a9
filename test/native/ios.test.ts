import { existsSync } from 'node:fs';

import { XMLValidator } from 'fast-xml-parser';

import { listProjectFiles, readProjectFile, resolveProjectPath } from '../support/projectFiles';

const project = readProjectFile('ios/Nawa.xcodeproj/project.pbxproj');

it.each(listProjectFiles('ios/Nawa', /\.(plist|storyboard|xcprivacy)$/))(
  '%s is well-formed XML',
  filePath => {
    expect(XMLValidator.validate(readProjectFile(filePath))).toBe(true);
  },
);

it.each(Array.from(project.matchAll(/path = ((?:Nawa|\.\.)\/[^;]+);/g), match => match[1]))(
  'has the project file %s',
  filePath => {
    expect(existsSync(resolveProjectPath(`ios/${filePath}`))).toBe(true);
  },
);

it('registers every bundled font', () => {
  const registeredFonts = readProjectFile('ios/Nawa/Info.plist').match(/fonts\/.+\.ttf/g);

  expect(registeredFonts.map(font => `assets/${font}`).sort()).toEqual(
    listProjectFiles('assets/fonts', /\.ttf$/).sort(),
  );
});

it('has the version of package.json', () => {
  const { version } = JSON.parse(readProjectFile('package.json'));

  expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
});
