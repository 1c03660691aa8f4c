import AxeBuilder from '@axe-core/playwright';
import {expect, test} from './support/fixtures';
import {TOURS} from './support/tour';

/** Longer than any sheet's slide or dialog's fade, which would otherwise read as low contrast. */
const SETTLE_MS = 600;

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in ${colorScheme}`, () => {
    test.use({colorScheme});

    for (const [name, tour] of Object.entries(TOURS)) {
      test(`${name}: an automated accessibility check finds nothing serious`, async ({page}) => {
        test.slow();
        const faults: string[] = [];
        await tour(page, async place => {
          await page.waitForTimeout(SETTLE_MS);
          const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
          for (const {id, impact, nodes} of violations) {
            if (impact === 'serious' || impact === 'critical') {
              faults.push(`${place}: ${id}: ${nodes[0].html.slice(0, 200)}`);
            }
          }
        });
        expect(faults).toEqual([]);
      });
    }
  });
}
