import {openNodeDriver} from '../server/nodeDriver';
import {connect} from '../src/database/connection';
import {openDriver} from '../src/platform/sqlite';
import {device, discardDevice, newDevice, onDevice} from './phone/doubles/device';
import {DRIVER_CONTRACT} from './support/driverContract';
import {writeEdition} from './support/editions';

jest.mock('@op-engineering/op-sqlite', () => require('./phone/doubles/opSqlite'));

beforeEach(newDevice);
afterEach(discardDevice);

// The browser's driver meets the same contract in e2e/driver.spec.ts.
describe.each([
  ['better-sqlite3', async () => openNodeDriver(onDevice('user.sqlite'))],
  ['op-sqlite', openDriver],
])('the %s driver', (_, open) => {
  it.each(DRIVER_CONTRACT)('$title', ({run}) => run({open, place: async file => file}, expect));
});

it('goes back to the old catalogue when ATTACH itself fails', async () => {
  const db = connect(await openDriver());
  await db.attachCatalogue(writeEdition(onDevice('old'), {version: 'old'}));
  let faults = 1;
  device.beforeStep = async step => {
    if (step.startsWith('ATTACH') && faults-- > 0) {
      throw new Error('out of memory');
    }
  };
  await expect(db.attachCatalogue(writeEdition(onDevice('new'), {version: 'new'}))).rejects.toThrow(
    'out of memory',
  );
  expect(await db.first('SELECT version FROM cat.meta')).toEqual({version: 'old'});
});
