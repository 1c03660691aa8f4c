import type {UseQueryResult} from '@tanstack/react-query';
import {findRules, readRulesPage, type RuleHit, type RulesPage} from '../database/catalogue/rules';
import {useCatalogueQuery} from './queries';

export const useRulesPage = (number: string | null): UseQueryResult<RulesPage | null> =>
  useCatalogueQuery(['rulesPage', number], db => db.read(sql => readRulesPage(sql, number)));

export const useRuleHits = (text: string): UseQueryResult<RuleHit[]> =>
  useCatalogueQuery(['ruleHits', text], db => db.read(sql => findRules(sql, text)), {
    keepPrevious: true,
  });
