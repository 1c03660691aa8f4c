import fs from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** `CHROMIUM`, else one on the PATH, else undefined for Playwright's own download. */
export const chromiumPath = () =>
  process.env.CHROMIUM ??
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(folder => NAMES.map(name => path.join(folder, name)))
    .find(file => fs.existsSync(file));

export const LAUNCH = {
  executablePath: chromiumPath(),
  args: ['--disable-quic', '--disable-background-networking', '--disable-component-update'],
};

export const PHONE = {viewport: {width: 390, height: 844}, hasTouch: true, isMobile: true};
