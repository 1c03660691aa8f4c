export const PLAYER_COUNTS = [2, 3, 4, 5, 6] as const;
export const STARTING_LIVES = [20, 30, 40] as const;

export interface LifeChange {
  delta: number;
  at: number;
}

export interface Player {
  name: string;
  life: number;
  log: LifeChange[];
}

/** A fresh table. Players who keep their seats keep their names. */
export const seatPlayers = (
  count: number,
  life: number,
  previous: readonly Player[] = [],
): Player[] =>
  Array.from({length: count}, (_, seat) => ({
    name: previous[seat]?.name ?? `Player ${seat + 1}`,
    life,
    log: [],
  }));

export const lifeTotals = ({log}: Player): {damage: number; gain: number} => ({
  damage: log.reduce((sum, {delta}) => sum + Math.max(0, -delta), 0),
  gain: log.reduce((sum, {delta}) => sum + Math.max(0, delta), 0),
});

export interface LogLine extends LifeChange {
  key: string;
  name: string;
  lifeAfter: number;
}

/** Every player's changes, newest first. */
export const gameLog = (players: readonly Player[]): LogLine[] =>
  players
    .flatMap(({name, life, log}, seat) => {
      let lifeAfter = life - log.reduce((sum, {delta}) => sum + delta, 0);
      return log.map((change, index) => ({
        ...change,
        key: `${seat} ${index}`,
        name,
        lifeAfter: (lifeAfter += change.delta),
      }));
    })
    .sort((a, b) => a.at - b.at)
    .reverse();

/** With a true minus sign, which screen readers say and which is as wide as the plus. */
export const signed = (delta: number): string => (delta < 0 ? `−${-delta}` : `+${delta}`);
