import { readFileSync } from 'node:fs';
import licenses from '@/data/licenses.json';
import { APP_VERSION } from '@/domain/appVersion';
import packageJson from '../../package.json';

const readProjectFile = path => readFileSync(`${__dirname}/../../${path}`, 'utf8');

test('Settings shows the version of the package and of both native projects', () => {
  expect(packageJson.version).toBe(APP_VERSION);
  expect(readProjectFile('android/app/build.gradle')).toContain(`versionName "${APP_VERSION}"`);
  expect(readProjectFile('ios/Chalkover.xcodeproj/project.pbxproj')).toContain(
    `MARKETING_VERSION = ${APP_VERSION};`,
  );
});

test('every dependency is in the list that `npm run licenses` generates', () => {
  const listedNames = licenses.map(({ name }) => name);
  expect(Object.keys(packageJson.dependencies).filter(name => !listedNames.includes(name))).toEqual(
    [],
  );
});
