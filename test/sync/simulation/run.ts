import type {Database} from '../../../src/database/connection';
import {QUEUE_START, readBatch} from '../../../src/database/sync/records';
import {changeOwner, readSyncState} from '../../../src/database/sync/state';
import {Refusal} from '../../../src/domain/errors';
import type {WireRecord} from '../../../src/domain/sync/wire';
import {startSyncEngine} from '../../../src/services/sync/engine';
import {transportOver, type SyncTransport} from '../../../src/services/sync/transport';
import {openTestDatabase} from '../../support/catalogues';
import {signIn, type Sent} from '../apiClient';
import {everyRow, manualClock, settle} from '../device';
import {createStandIn} from '../standIn';
import {chanceFrom} from './chance';
import {EDITS, type Editor} from './edits';

const DAY_MS = 24 * 3_600_000;
const STEPS = 150;
/** Small, so that a device often holds only part of a merge. */
const PAGE_SIZE = 4;

/** A request on its way to the server, or its reply on the way back. */
interface Packet {
  arrive(): Promise<unknown>;
  lose(): void;
}

/** Opening a database costs more than a run does, so the same three are wiped for each. */
const phones: {db: Database; now: () => number}[] = [];

const wipedDatabase = async (index: number, userId: string, now: () => number) => {
  phones[index] ??= {
    db: await openTestDatabase('sample', {clock: () => phones[index]?.now() ?? 0}),
    now,
  };
  const {db} = Object.assign(phones[index], {now});
  await db.write(tx => changeOwner(tx, userId, 'discard'));
  return db;
};

/**
 * Three devices edit and sync one account over a bad network, which then mends. With an odd seed,
 * the server is also restored from backups.
 */
export const simulate = async (seed: number) => {
  const chance = chanceFrom(seed);
  const clock = manualClock(Date.UTC(2026, 0, 15));
  const {client, backUp} = createStandIn({now: clock.now, pageSize: PAGE_SIZE});
  const user = await signIn(client);
  const server = transportOver(client);
  /** Every version that any device wrote. */
  const written: WireRecord[] = [];
  const seenIds = new Set<string>();
  /** The sums that the server made, as a device first saw each. */
  const madeByServer = new Map<string, Sent>();
  const packets: Packet[] = [];

  const travel = <Reply>(call: () => Promise<Reply>, isListening: () => boolean) =>
    new Promise<Reply>((resolve, reject) => {
      const lose = () => reject(new Error('Lost'));
      const arrive = async () => {
        const reply = call();
        await reply.catch(() => undefined);
        packets.push({arrive: async () => (isListening() ? resolve(reply) : lose()), lose});
      };
      packets.push({arrive, lose});
      if (chance.below(5) === 0) {
        // A second copy, which may turn up much later.
        packets.push({arrive: () => call().catch(() => undefined), lose: () => undefined});
      }
    });

  const openDevice = async (index: number) => {
    const skew = chance.pick([0, 0, DAY_MS, -DAY_MS])!;
    const db = await wipedDatabase(index, user.userId, () => clock.now() + skew);
    let session = await signIn(client, user.email);
    const boot = async () => {
      // A new session makes the device send every row again.
      const grant = (session = chance.below(2) ? session : await signIn(client, user.email));
      let isRunning = true;
      const transport: SyncTransport = {
        push: (...args) =>
          travel(
            () => server.push(...args),
            () => isRunning,
          ),
        pull: async (...args) => {
          const reply = await travel(
            () => server.pull(...args),
            () => isRunning,
          );
          for (const record of reply.records.filter(({id}) => !seenIds.has(id))) {
            seenIds.add(record.id);
            // A reply that shows it merged away may overtake one that shows it live.
            madeByServer.set(record.id, {...record, deleted: false} as Sent);
          }
          return reply;
        },
      };
      const engine = startSyncEngine({db, transport, clock, session: () => grant, onStatus() {}});
      const kill = () => {
        isRunning = false;
        engine.stop();
      };
      return {syncNow: engine.syncNow, kill};
    };
    return {db, boot, app: await boot(), editor: {chance, undoable: null} as Editor};
  };
  const devices = [await openDevice(0), await openDevice(1), await openDevice(2)];

  const edit = async ({db, editor}: (typeof devices)[number]) => {
    const queue = async () => (await readBatch(db, QUEUE_START)).records;
    // After a new session or a restore, the queue also holds what the device only pulled.
    const before = new Set((await queue()).map(({id, updatedAt}) => id + updatedAt));
    await db
      .write(tx => chance.pick(EDITS)!(tx, editor))
      .catch(error => (error instanceof Refusal ? undefined : Promise.reject(error)));
    for (const record of await queue()) {
      if (!before.has(record.id + record.updatedAt)) {
        seenIds.add(record.id);
        written.push(record);
      }
    }
  };
  const takePacket = () => packets.splice(chance.below(packets.length || 1), 1)[0];

  let restore = backUp();
  const mayRestore = seed % 2 === 1;

  for (let step = 0; step < STEPS; step++) {
    const device = chance.pick(devices)!;
    const roll = chance.below(100);
    if (roll < 30) {
      await edit(device);
    } else if (roll < 40) {
      void device.app.syncNow();
    } else if (roll < 42) {
      device.app.kill();
      device.app = await device.boot();
    } else if (roll < 47) {
      takePacket()?.lose();
    } else if (roll < 49) {
      restore = backUp();
    } else if (roll < 51 && mayRestore) {
      packets.splice(0).forEach(packet => packet.lose());
      restore();
      await clock.advance(60_000);
    } else {
      for (let burst = 0; burst < 4; burst++) {
        await takePacket()?.arrive();
        await settle();
      }
    }
    await clock.advance(chance.pick([0, 0, 1, 700])!);
  }

  for (let round = 0; round < 2; round++) {
    devices.forEach(device => device.app.syncNow());
    for (await settle(); packets.length > 0; await settle()) {
      await takePacket()!.arrive();
    }
  }

  const outcome = {
    written: written as Sent[],
    madeByServer,
    cloud: (await user.pull()).records,
    rows: await Promise.all(devices.map(({db}) => everyRow(db))),
    pending: await Promise.all(devices.map(async ({db}) => (await readSyncState(db)).pendingCount)),
  };
  devices.forEach(device => device.app.kill());
  return outcome;
};

export type Outcome = Awaited<ReturnType<typeof simulate>>;
