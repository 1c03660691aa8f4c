import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import type {Color} from '../domain/card';
import {keptAs} from './persistence';

export type ManaPool = Record<Color | 'C', number>;

const EMPTY: ManaPool = {W: 0, U: 0, B: 0, R: 0, G: 0, C: 0};

export const useManaPool = create<ManaPool>()(persist(() => EMPTY, keptAs('manaPool')));

export const changeMana = (kind: keyof ManaPool, step: number): void => {
  useManaPool.setState(pool => ({[kind]: Math.max(0, pool[kind] + step)}));
};

export const emptyPool = (): void => {
  useManaPool.setState(EMPTY);
};
