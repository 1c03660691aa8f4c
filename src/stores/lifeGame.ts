import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import {seatPlayers, type Player} from '../domain/life';
import {keptAs} from './persistence';

interface LifeGame {
  startingLife: number;
  players: Player[];
}

export const useLifeGame = create<LifeGame>()(
  persist((): LifeGame => ({startingLife: 20, players: seatPlayers(2, 20)}), keptAs('lifeGame')),
);

const editPlayer = (seat: number, edit: (player: Player) => Player): void => {
  useLifeGame.setState(({players}) => ({
    players: players.map((player, index) => (index === seat ? edit(player) : player)),
  }));
};

export const changeLife = (seat: number, delta: number): void =>
  editPlayer(seat, ({name, life, log}) => ({
    name,
    life: life + delta,
    log: [...log, {delta, at: Date.now()}],
  }));

export const renamePlayer = (seat: number, name: string): void =>
  editPlayer(seat, player => ({...player, name}));

export const beginGame = (playerCount: number, startingLife: number): void => {
  useLifeGame.setState(({players}) => ({
    startingLife,
    players: seatPlayers(playerCount, startingLife, players),
  }));
};
