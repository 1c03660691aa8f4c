import {rulingsSchema, type Ruling} from '../domain/cardApi';
import {http} from './http';

/** Any printing's id gives the rulings of its card, those of every face. */
export const requestRulings = async (cardId: string): Promise<Ruling[]> =>
  rulingsSchema.parse((await http.get(`/cards/${encodeURIComponent(cardId)}/rulings`)).data);
