import {open} from '@op-engineering/op-sqlite';
import type {SqlDriver} from '../database/connection';

export const openDriver = async (): Promise<SqlDriver> => {
  const sqlite = open({name: 'user.sqlite'});
  return {
    execute: async (statement, params) => (await sqlite.execute(statement, [...params])).rows,
    attachCatalogue: async file => {
      await sqlite.execute('ATTACH ? AS cat', [file]);
    },
    close: async () => sqlite.close(),
  };
};
