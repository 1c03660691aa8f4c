import {useState} from 'react';
import {imagePath} from '../domain/card';
import type {Side} from '../domain/cardDetail';
import {findPicture, forgetPicture} from '../services/pictures';
import {useApiQuery} from './useApiQuery';

/** `none`: the API answered, and has no picture. `failed`: it did not, or sent a broken one. */
export type PictureState = 'loading' | 'ready' | 'none' | 'failed';

export interface Picture {
  state: PictureState;
  /** Set when it is ready. */
  uri: string | null;
  retry(): void;
  /** For an `Image` that cannot draw it. */
  reportBroken(): void;
}

export const usePicture = (cardId: string, side: Side): Picture => {
  const path = imagePath(cardId, side);
  const query = useApiQuery(['picture', path], () => findPicture(path));
  const [brokenAnswer, setBrokenAnswer] = useState('');
  const answer = `${path} ${query.dataUpdatedAt}`;
  const isBroken = brokenAnswer === answer;
  const uri = isBroken ? null : (query.data ?? null);
  const failure = isBroken || query.isError ? 'failed' : 'none';
  return {
    state: uri ? 'ready' : query.isFetching ? 'loading' : failure,
    uri,
    retry: () => query.refetch(),
    reportBroken: () => {
      setBrokenAnswer(answer);
      void forgetPicture(path);
    },
  };
};
