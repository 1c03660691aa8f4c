import {format} from 'date-fns/format';
import {isToday} from 'date-fns/isToday';
import {countOf} from '../wording';

const lastSyncInWords = (syncedAt: number | null): string =>
  syncedAt === null
    ? 'Not synced yet'
    : `Last synced ${format(syncedAt, isToday(syncedAt) ? "'today at' p" : "d MMM yyyy 'at' p")}`;

export const syncInWords = (pendingCount: number, syncedAt: number | null): string =>
  `${countOf(pendingCount, 'change')} pending\n${lastSyncInWords(syncedAt)}`;
