// No native build runs in the tests, so these read the projects for what would break one.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { create } from '@cantoo/fontkit';
import { APP_RETURN_URL } from '@railticket/contract';
import { name as appName } from '../app.json';
import { dependencies } from '../package.json';
import { FONT_FAMILY } from '../src/shared/theme/theme';

const APP = resolve(__dirname, '..');
const NODE_MODULES = resolve(APP, '../node_modules');
const read = (path: string) => readFileSync(join(APP, path), 'utf8');
const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(found => found[1]!);

const gradle = read('android/app/build.gradle');
const manifest = read('android/app/src/main/AndroidManifest.xml');
const xcodeProject = read('ios/RailTicket.xcodeproj/project.pbxproj');
const infoPlist = read('ios/RailTicket/Info.plist');

it('autolinks every library with native code on both platforms', () => {
  const config = JSON.parse(
    execFileSync(
      process.execPath,
      [join(NODE_MODULES, 'react-native/cli.js'), 'config'],
      { cwd: APP, encoding: 'utf8' },
    ),
  );
  const linkedOnBoth = Object.keys(config.dependencies).filter(name => {
    const { ios, android } = config.dependencies[name].platforms;
    return ios && android;
  });
  const native = Object.keys(dependencies).filter(name =>
    existsSync(join(NODE_MODULES, name, 'android/src')),
  );
  expect(native).toContain('react-native-keychain');
  expect(linkedOnBoth.sort()).toEqual(native.sort());
});

it('points only at packages that are installed', () => {
  const paths = [
    ...captures(gradle, /\$nodeModules\/([^"%]+)/g),
    ...captures(
      read('android/settings.gradle') + xcodeProject,
      /["']\.\.\/\.\.\/node_modules\/([^"']+)/g,
    ),
  ];
  expect(paths.length).toBeGreaterThan(5);
  expect(paths.filter(path => !existsSync(join(NODE_MODULES, path)))).toEqual(
    [],
  );
});

it('accounts for each Android permission that a library asks for', () => {
  const PERMISSION =
    /<uses-permission\s+android:name="android\.permission\.(\w+)"/g;
  const asked = Object.keys(dependencies)
    .map(name =>
      join(NODE_MODULES, name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync)
    .flatMap(file => captures(readFileSync(file, 'utf8'), PERMISSION));
  const removed = captures(manifest, /permission\.(\w+)" tools:node="remove"/g);
  const kept = new Set(
    [...asked, ...captures(manifest, PERMISSION)].filter(
      name => !removed.includes(name),
    ),
  );
  expect([...kept].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'WAKE_LOCK',
  ]);
});

it("registers the contract's return link", () => {
  const [scheme, host] = APP_RETURN_URL.split('://');
  expect(manifest).toContain(
    `android:scheme="${scheme}" android:host="${host}"`,
  );
  expect(infoPlist).toMatch(
    new RegExp(`CFBundleURLSchemes</key>\\s*<array>\\s*<string>${scheme}<`),
  );
});

it('starts the app by its registered name, on iOS from a scene that Xcode compiles', () => {
  const [scene] = captures(
    infoPlist,
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)</g,
  );
  expect(xcodeProject).toContain(`/* ${scene}.swift in Sources */,`);
  expect(read(`ios/RailTicket/${scene}.swift`)).toContain(
    `withModuleName: "${appName}"`,
  );
  expect(
    read('android/app/src/main/java/jp/railticket/app/MainActivity.kt'),
  ).toContain(`getMainComponentName(): String = "${appName}"`);
});

it("bundles the font under the theme's name for it", () => {
  expect(gradle).toContain(`"${FONT_FAMILY}.ttf"`);
  expect(gradle).toContain(`"${FONT_FAMILY}_bold.ttf"`);
  // iOS goes by the family name inside the file.
  const font = readFileSync(
    join(
      NODE_MODULES,
      '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
    ),
  );
  expect(create(font)).toHaveProperty('familyName', FONT_FAMILY);
});

it.each(['', 'http://tickets.example'])(
  'refuses a release bundle for the address "%s"',
  address => {
    const loadBabel = () =>
      execFileSync(
        process.execPath,
        ['-e', 'require("@babel/core").loadPartialConfig()'],
        {
          cwd: APP,
          env: {
            ...process.env,
            BABEL_ENV: 'production',
            RAILTICKET_API_URL: address,
          },
          stdio: 'pipe',
        },
      );
    expect(loadBabel).toThrow('A release build needs RAILTICKET_API_URL');
  },
);
