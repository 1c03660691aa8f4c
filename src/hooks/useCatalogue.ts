import type {UseQueryResult} from '@tanstack/react-query';
import {readCatalogueFacts, readFormats, type CatalogueFacts} from '../database/catalogue/about';
import {readCardSummary} from '../database/catalogue/summaries';
import type {CardSummary} from '../domain/card';
import {useCatalogueQuery} from './queries';

export const useCatalogueFacts = (): UseQueryResult<CatalogueFacts> =>
  useCatalogueQuery(['facts'], readCatalogueFacts);

export const useFormats = (): UseQueryResult<string[]> =>
  useCatalogueQuery(['formats'], readFormats);

export const useCardSummary = (cardId: string): UseQueryResult<CardSummary> =>
  useCatalogueQuery(['summary', cardId], db => readCardSummary(db, cardId), {keepPrevious: true});
