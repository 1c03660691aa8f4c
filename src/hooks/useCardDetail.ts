import type {UseQueryResult} from '@tanstack/react-query';
import {
  readCardDetail,
  readPrintings,
  readTermRules,
  type RulePassage,
} from '../database/catalogue/detail';
import type {CardSummary} from '../domain/card';
import type {Ruling} from '../domain/cardApi';
import type {CardDetail, Printing} from '../domain/cardDetail';
import {requestRulings} from '../services/rulings';
import {readUserDataAhead, useCatalogueQuery, useUserQuery} from './queries';
import {useApiQuery} from './useApiQuery';

// Refreshed prices are in the user's tables, so whatever shows a price is a user query.

export const useCardDetail = (cardId: string): UseQueryResult<CardDetail | null> =>
  useUserQuery(['detail', cardId], db => readCardDetail(db, cardId), {keepPrevious: true});

/** Reads while a finger is still on the card's row, so that its screen opens complete. */
export const readDetailAhead = ({id}: CardSummary): void =>
  readUserDataAhead(['detail', id], db => readCardDetail(db, id));

export const usePrintings = (cardId: string, limit?: number): UseQueryResult<Printing[]> =>
  useUserQuery(['printings', cardId, limit], db => readPrintings(db, cardId, limit), {
    keepPrevious: true,
  });

export const useTermRules = (number: string): UseQueryResult<RulePassage[]> =>
  useCatalogueQuery(['termRules', number], db => readTermRules(db, number));

export const useRulings = ({id, oracleId}: CardSummary): UseQueryResult<Ruling[]> =>
  useApiQuery(['rulings', oracleId], () => requestRulings(id));
