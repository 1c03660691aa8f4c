import fs from 'node:fs';
import path from 'node:path';
import {DOMParser} from '@xmldom/xmldom';
import plist from 'plist';
import manifest from '../../package.json';
import {PROJECT_ROOT} from '../../server/locations';
import {PALETTES} from '../../src/theme/palettes';

const inProject = (...parts: string[]) => path.join(PROJECT_ROOT, ...parts);
const read = (...parts: string[]) => fs.readFileSync(inProject(...parts), 'utf8');

const parseXml = (text: string) => {
  const fail = (...problem: unknown[]) => {
    throw new Error(problem.join(' '));
  };
  return new DOMParser({onError: fail}).parseFromString(text, 'text/xml');
};

/** The attributes of each such element, without their `android:` prefix. */
const elements = (text: string, tag: string) =>
  Array.from(parseXml(text).getElementsByTagName(tag), element =>
    Object.fromEntries(Array.from(element.attributes, a => [a.localName, a.value])),
  );

const ICON_FONT = 'MaterialDesignIcons.ttf';

it('switches FTS5 on in op-sqlite', () => {
  expect(manifest['op-sqlite'].fts5).toBe(true);
});

describe('the Android project', () => {
  const MAIN = 'android/app/src/main';
  const appManifest = read(MAIN, 'AndroidManifest.xml');
  const gradle = read('android/app/build.gradle');
  const [application] = elements(appManifest, 'application');

  it('asks for the network and for what the timer needs, and nothing else', () => {
    const asked = elements(appManifest, 'uses-permission').filter(({node}) => node !== 'remove');
    expect(asked.map(({name}) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('takes the sign-in link in the activity that is already open', () => {
    expect(elements(appManifest, 'data')).toEqual([{scheme: 'cardcompanion', host: 'auth'}]);
    expect(elements(appManifest, 'activity')).toMatchObject([{launchMode: 'singleTask'}]);
  });

  it("backs up the user's tables alone", () => {
    const userFile = /USER_FILE = '(.+)'/.exec(read('src/platform/sqlite.ts'))![1];
    for (const rules of [application.fullBackupContent, application.dataExtractionRules]) {
      const included = elements(read(MAIN, 'res', `${rules.slice(1)}.xml`), 'include');
      expect(new Set(included.map(rule => `${rule.domain}/${rule.path}`))).toEqual(
        new Set([`database/${userFile}`, `database/${userFile}-wal`]),
      );
    }
  });

  it('has no debug key and no cleartext in a release', () => {
    expect(gradle).not.toMatch(/signingConfigs\.debug|debug\.keystore|usesCleartextTraffic/);
    expect(fs.readdirSync(inProject('android/app'))).not.toContain('debug.keystore');
    expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
    expect(application.networkSecurityConfig).toBeUndefined();
  });

  it('packs the catalogue, and checks it before a release', () => {
    expect(gradle).toMatch(/assets\.srcDir .*\.cache\/phone-assets/);
    expect(gradle).toMatch(/"packReleaseCatalogue"[^}]+packCatalogue\.ts", "--release"/);
    expect(gradle).toMatch(/"preReleaseBuild"\) \{\s+task\.dependsOn packReleaseCatalogue/);
  });

  it('prepares the activity for react-native-screens and the keyboard', () => {
    expect(read(MAIN, 'java/app/cardcompanion/MainActivity.kt')).toMatch(
      /RNScreensFragmentFactory\(\)\s+super\.onCreate[^]+Type\.ime\(\)/,
    );
    expect(elements(appManifest, 'activity')[0].windowSoftInputMode).toBe('adjustResize');
  });

  it('has every resource that its files and the timer name', () => {
    const files = fs
      .readdirSync(inProject(MAIN, 'res'), {recursive: true})
      .filter(file => file.endsWith('.xml'));
    const texts = files.map(file => read(MAIN, 'res', file));
    const defined = [
      ...files.map(file => `${file.split(/[-/\\]/)[0]}/${path.basename(file, '.xml')}`),
      ...['color', 'string', 'style'].flatMap(kind =>
        texts.flatMap(text => elements(text, kind)).map(({name}) => `${kind}/${name}`),
      ),
    ];
    const named = [...[appManifest, ...texts].join('').matchAll(/[">]@(\w+\/(?!abc_)\w+)/g)].map(
      match => match[1],
    );
    const smallIcon = /smallIcon: '(\w+)'/.exec(read('src/platform/alarm.ts'))![1];
    expect(defined).toEqual(expect.arrayContaining([...named, `drawable/${smallIcon}`]));
  });

  it("launches on the theme's page colour", () => {
    expect(read(MAIN, 'res/values/colors.xml')).toContain(`"page">${PALETTES.light.page}<`);
    expect(read(MAIN, 'res/values-night/colors.xml')).toContain(`"page">${PALETTES.dark.page}<`);
  });
});

describe('the iOS project', () => {
  const APP = 'ios/CardCompanion';
  const project = read('ios/CardCompanion.xcodeproj/project.pbxproj');
  const info = plist.parse(read(APP, 'Info.plist'));
  const settingsOf = (name: string) => project.match(new RegExp(`(?<=\\s${name} = ).*(?=;)`, 'g'));

  it("carries the app's id, version and name", () => {
    expect(new Set(settingsOf('PRODUCT_BUNDLE_IDENTIFIER'))).toEqual(
      new Set(['"app.cardcompanion"']),
    );
    expect(new Set(settingsOf('MARKETING_VERSION'))).toEqual(new Set([manifest.version]));
    expect(info.CFBundleDisplayName).toBe('Card Companion');
  });

  it('allows local cleartext in debug builds alone, which differ in nothing else', () => {
    expect(project).toMatch(
      /INFOPLIST_FILE = CardCompanion\/Info\.plist;[^}]+\};\s+name = Release/,
    );
    expect(info.NSAppTransportSecurity).toBeUndefined();
    expect(plist.parse(read(APP, 'Info-Debug.plist'))).toEqual({
      ...info,
      NSAppTransportSecurity: {NSAllowsLocalNetworking: true},
      NSLocalNetworkUsageDescription: expect.any(String),
    });
  });

  it('registers the sign-in link and the icon font, and leaves no usage string empty', () => {
    expect(info.CFBundleURLTypes).toMatchObject([{CFBundleURLSchemes: ['cardcompanion']}]);
    expect(info.UIAppFonts).toEqual([ICON_FONT]);
    expect(
      fs.readdirSync(
        inProject('node_modules/@react-native-vector-icons/material-design-icons/fonts'),
      ),
    ).toContain(ICON_FONT);
    expect(Object.values(info)).not.toContain('');
  });

  it('tells the store of the token to stay out of backups, with a key that it reads', () => {
    expect(info.disableMMKVBackup).toBe(true);
    expect(read('node_modules/react-native-mmkv-storage/ios/MMKVStorage.mm')).toContain(
      '@"disableMMKVBackup"',
    );
  });

  it('compiles every Swift file, and defines every object that it refers to', () => {
    for (const file of fs.readdirSync(inProject(APP)).filter(name => name.endsWith('.swift'))) {
      expect(project).toContain(`/* ${file} in Sources */,`);
    }
    const defined = project.match(/\b[0-9A-F]{24}\b(?=( \/\*.*?\*\/)? = \{)/g);
    expect(defined).toEqual(expect.arrayContaining(project.match(/\b[0-9A-F]{24}\b/g)));
  });

  it('packs the catalogue, and checks it before a release', () => {
    expect(project).toMatch(/buildPhases = \([^)]+Pack the card catalogue/);
    expect(project).toContain('pack-catalogue.sh');
    expect(read('ios/pack-catalogue.sh')).toMatch(/else\n.*\n.*packCatalogue\.ts --release/);
  });

  it('has a launch screen and an opaque 1024-point icon, as the App Store demands', () => {
    const [{image}] = elements(read(APP, 'LaunchScreen.storyboard'), 'imageView');
    expect(fs.readdirSync(inProject(APP, 'Images.xcassets'))).toContain(`${image}.imageset`);
    const png = fs.readFileSync(inProject(APP, 'Images.xcassets/AppIcon.appiconset/icon.png'));
    const RGB = 2;
    expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([1024, 1024, RGB]);
  });
});
