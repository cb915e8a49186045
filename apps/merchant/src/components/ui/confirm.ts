import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  /** The verb of what will happen, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const useOpenQuestion = create<(Question & { answer: (yes: boolean) => void }) | null>(
  () => null,
);

/** Asks in a dialog, and resolves to whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  useOpenQuestion.getState()?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      useOpenQuestion.setState(null, true);
      resolve(yes);
    }
    useOpenQuestion.setState({ ...question, answer }, true);
  });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}
