import {create} from 'zustand';

export interface Choice<Value> {
  label: string;
  value: Value;
  destructive?: boolean;
}

export interface Question<Value = unknown> {
  title: string;
  message?: string;
  choices: Choice<Value>[];
  cancelLabel?: string;
}

interface OpenQuestion extends Question {
  settle: (answer: unknown) => void;
}

/** The first is on screen; the others wait their turn. */
export const useQuestions = create<{open: OpenQuestion[]}>(() => ({open: []}));

/** Shows a dialog. Gives the choice, or null for Cancel, once the dialog has closed. */
export const ask = <Value>(question: Question<Value>): Promise<Value | null> =>
  new Promise(resolve => {
    const settle = (answer: unknown): void => {
      useQuestions.setState(({open}) => ({open: open.slice(1)}));
      resolve(answer as Value | null);
    };
    useQuestions.setState(({open}) => ({open: [...open, {...question, settle}]}));
  });

/** Asks before something that cannot be undone. */
export const askToDestroy = async (
  title: string,
  message: string,
  label: string,
): Promise<boolean> =>
  (await ask({title, message, choices: [{label, value: true, destructive: true}]})) === true;
