import type {Page} from '@playwright/test';

const LAG_MS = Number(process.env.LAG_MS ?? 0);

/**
 * Runs in the page. Delays each frame callback and each message to the database, so that a step
 * that races with either fails every time, and not once in a hundred runs.
 */
const lagBehind = (milliseconds: number) => {
  const waiting = new Set<number>();
  const nextFrame = window.requestAnimationFrame.bind(window);
  window.requestAnimationFrame = callback => {
    const run = (time: number) => waiting.delete(id) && callback(time);
    const id = window.setTimeout(() => nextFrame(run), milliseconds);
    waiting.add(id);
    return id;
  };
  window.cancelAnimationFrame = id => waiting.delete(id);

  const post = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (...message) {
    window.setTimeout(() => post.apply(this, message), milliseconds / 4);
  };
};

/** Runs in the page. A sheet waits below the screen until it has been measured, and then slides. */
const sheetsAtRest = async () => {
  const tops = () =>
    [...document.querySelectorAll('[role=dialog]')].map(sheet => sheet.getBoundingClientRect().top);
  let before;
  do {
    before = tops();
    await new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done)));
  } while (before.some(top => top >= innerHeight) || before.join() !== tops().join());
};

/**
 * Makes each step wait for a sliding sheet, as a person does. Playwright's own check can pass
 * between two steps of the slide, and its tap then lands on whatever has moved under the finger.
 */
export const pace = async (page: Page) => {
  if (LAG_MS > 0) {
    await page.addInitScript(lagBehind, LAG_MS);
  }
  await page.addLocatorHandler(
    page.locator('[role=dialog]').first(),
    // Leaving the page ends the wait too.
    () => page.evaluate(sheetsAtRest).catch(() => {}),
    {noWaitAfter: true},
  );
};
