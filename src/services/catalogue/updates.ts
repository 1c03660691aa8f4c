import {readCatalogueFacts} from '../../database/catalogue/about';
import type {Database} from '../../database/connection';
import {isCheckDue, judgeOffer, type Verdict} from '../../domain/catalogueRelease';
import {settingsStore} from '../../platform/keyValue';
import {inspect, install, serverOffer, type OnProgress} from './install';

const CHECKED_AT = 'catalogueCheckedAt';

export type UpdateOutcome = 'updated' | Exclude<Verdict, 'take'>;

export const noteCheck = (): void => settingsStore.setItem(CHECKED_AT, String(Date.now()));

export const isUpdateDue = async (db: Database): Promise<boolean> =>
  isCheckDue(await readCatalogueFacts(db), Number(settingsStore.getItem(CHECKED_AT)), Date.now());

/** Takes the server's catalogue if it is better. Run one at a time: they would share the draft. */
export const updateCatalogue = async (
  db: Database,
  onProgress: OnProgress,
): Promise<UpdateOutcome> => {
  const offer = await serverOffer();
  // Being offline does not use up the day's check. A failed download does, to spare a data plan.
  noteCheck();
  const verdict = judgeOffer(await readCatalogueFacts(db), offer.release);
  if (verdict !== 'take') {
    return verdict;
  }
  await install(db, offer, {onProgress, check: inspect});
  return 'updated';
};
