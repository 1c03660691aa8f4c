export {countCards, findCards, type SearchPage} from './findCards';
export type {SearchHit} from './hits';
export {nearestNames} from './nearestNames';
export {ownedPrintingCondition} from './ownedPrintings';
export {suggestValues, termHints, type ValueSuggestion} from './values';
