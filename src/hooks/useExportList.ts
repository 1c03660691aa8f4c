import type {UseQueryResult} from '@tanstack/react-query';
import {readExportList, type ExportSource} from '../database/transfer/exportLists';
import type {ExportList} from '../domain/lists/writeList';
import {useUserQuery} from './queries';

export const useExportList = (source: ExportSource): UseQueryResult<ExportList> =>
  useUserQuery(['export', source], db => db.read(sql => readExportList(sql, source)));
