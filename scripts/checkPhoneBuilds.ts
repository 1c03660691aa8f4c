// The steps of a phone build that need no SDK: autolinking, codegen, and release bytecode.
import {execFile} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import manifest from '../package.json';
import {PROJECT_ROOT} from '../server/locations';
import {messageOf} from '../src/domain/errors';

const PLATFORMS = ['android', 'ios'] as const;
type PhonePlatform = (typeof PLATFORMS)[number];

const OUTPUT = path.join(PROJECT_ROOT, '.cache', 'phone-check');
const installed = (...parts: string[]): string => path.join(PROJECT_ROOT, 'node_modules', ...parts);

const HERMESC = installed(
  'hermes-compiler/hermesc',
  {darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe'}[process.platform as string] ??
    'linux64-bin/hermesc',
);

const run = async (program: string, args: string[]): Promise<string> =>
  (await promisify(execFile)(program, args, {cwd: PROJECT_ROOT, maxBuffer: 2 ** 28})).stdout;

const reactNative = (...args: string[]): Promise<string> =>
  run(process.execPath, [installed('react-native/cli.js'), ...args]);

const insist = (condition: unknown, fault: string): void => {
  if (!condition) {
    throw new Error(fault);
  }
};

/** A package with an `android` or `ios` folder has native code. */
const nativePackages = (): string[] =>
  Object.keys({...manifest.dependencies, ...manifest.devDependencies}).filter(name =>
    PLATFORMS.some(platform => fs.existsSync(installed(name, platform))),
  );

const checkAutolinking = async (): Promise<string> => {
  const {dependencies} = JSON.parse(await reactNative('config'));
  insist(nativePackages().length > 0, 'No native package is installed.');
  for (const name of nativePackages()) {
    for (const platform of PLATFORMS) {
      insist(dependencies[name]?.platforms[platform], `${name} is not linked on ${platform}.`);
    }
  }
  return `${nativePackages().length} native packages`;
};

const checkCodegen = async (platform: PhonePlatform): Promise<string> => {
  const folder = path.join(OUTPUT, `codegen-${platform}`);
  await reactNative('codegen', '--platform', platform, '--outputPath', folder);
  const files = fs.readdirSync(folder, {recursive: true, encoding: 'utf8'});
  insist(
    files.some(file => file.includes('OPSQLiteSpec')),
    'It wrote nothing for op-sqlite.',
  );
  return `${files.length} files and folders`;
};

const checkBytecode = async (platform: PhonePlatform): Promise<string> => {
  const bundle = path.join(OUTPUT, `${platform}.js`);
  // As Gradle and Xcode do, minifying is left to Hermes.
  await reactNative(
    ...['bundle', '--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', 'index.js', '--bundle-output', bundle],
    ...['--sourcemap-output', `${bundle}.map`],
  );
  const sources: string[] = JSON.parse(fs.readFileSync(`${bundle}.map`, 'utf8')).sources;
  const stray = sources.find(file => /\/src\/platform\/\w+\.web\.|react-native-web\//.test(file));
  insist(!stray, `Browser code is in the bundle: ${stray}`);

  await run(HERMESC, ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
  return `${(fs.statSync(`${bundle}.hbc`).size / 1e6).toFixed(1)} MB`;
};

const step = async (title: string, check: () => Promise<string>): Promise<void> => {
  try {
    console.log(`ok    ${title}: ${await check()}`);
  } catch (error) {
    console.error(`FAIL  ${title}: ${messageOf(error)}`);
    process.exitCode = 1;
  }
};

const main = async (): Promise<void> => {
  fs.rmSync(OUTPUT, {recursive: true, force: true});
  fs.mkdirSync(OUTPUT, {recursive: true});
  await step('autolinking', checkAutolinking);
  for (const platform of PLATFORMS) {
    await step(`${platform} codegen`, () => checkCodegen(platform));
    await step(`${platform} release bytecode`, () => checkBytecode(platform));
  }
};

void main();
