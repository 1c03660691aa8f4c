export {countCards, findCards, type SearchHit, type SearchPage} from './findCards';
export {nearestNames} from './nearestNames';
export {ownedPrintingCondition} from './ownedPrintings';
export {suggestValues, termHints, type ValueSuggestion} from './values';
