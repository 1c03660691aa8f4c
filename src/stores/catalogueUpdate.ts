import {create} from 'zustand';
import {messageOf} from '../domain/errors';
import {isUpdateDue, updateCatalogue, type UpdateOutcome} from '../services/catalogue/updates';
import {appDatabase} from '../services/startup';

export type UpdateStatus =
  | {step: 'idle' | 'checking' | UpdateOutcome}
  | {step: 'downloading'; percent: number}
  | {step: 'failed'; message: string};

export const useUpdateStatus = create<UpdateStatus>(() => ({step: 'idle'}));

const show = (status: UpdateStatus): void => useUpdateStatus.setState(status, true);

const showProgress = (fraction: number): void =>
  show({step: 'downloading', percent: Math.floor(fraction * 100)});

let running: Promise<UpdateStatus> | null = null;

/** A second caller joins the update that is under way. */
const update = (): Promise<UpdateStatus> =>
  (running ??= updateCatalogue(appDatabase(), showProgress)
    .then(
      (step): UpdateStatus => ({step}),
      (error): UpdateStatus => ({step: 'failed', message: messageOf(error)}),
    )
    .finally(() => (running = null)));

export const checkNow = async (): Promise<void> => {
  if (useUpdateStatus.getState().step !== 'downloading') {
    show({step: 'checking'});
  }
  show(await update());
};

/** Sample cards are always due, so a download that keeps failing needs a rest of its own. */
const REST_AFTER_FAILURE_MS = 10 * 60 * 1000;
let restUntil = 0;

/** Nobody asked, so it stays silent unless it began a download or has news. */
export const checkIfDue = async (): Promise<void> => {
  if (Date.now() < restUntil || !(await isUpdateDue(appDatabase()))) {
    return;
  }
  const result = await update();
  const hasDownloaded = useUpdateStatus.getState().step === 'downloading';
  if (hasDownloaded && result.step === 'failed') {
    restUntil = Date.now() + REST_AFTER_FAILURE_MS;
  }
  if (hasDownloaded || result.step === 'needsNewerApp') {
    show(result);
  }
};
