import { createContext, useContext, useMemo, useState, type PropsWithChildren } from 'react';

export interface ToastMessage {
  text: string;
  tone?: 'good' | 'bad' | 'accent';
  onPress?: () => void;
}

export interface Question {
  title: string;
  body: string;
  /** The label of the button that says yes. */
  action: string;
  /** The label of the button that says no, where "Cancel" would be unclear. */
  decline?: string;
  danger?: boolean;
}

interface Feedback {
  toast(text: string, options?: Omit<ToastMessage, 'text'>): void;
  confirm(question: Question): Promise<boolean>;
}

interface Shown {
  toast: ToastMessage | null;
  question: (Question & { answer(yes: boolean): void }) | null;
  /** Only the newest outlet draws, since a phone shows nothing above an open modal. */
  outlets: string[];
}

interface Outlets {
  clearToast(): void;
  addOutlet(id: string): () => void;
}

const FeedbackContext = createContext<(Feedback & Outlets) | null>(null);
const nothingShown: Shown = { toast: null, question: null, outlets: [] };
const ShownContext = createContext(nothingShown);

export const useShownFeedback = () => useContext(ShownContext);

export function useFeedback() {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback needs a FeedbackProvider above it.');
  return feedback;
}

export function FeedbackProvider({ children }: PropsWithChildren) {
  const [shown, setShown] = useState(nothingShown);

  const feedback = useMemo<Feedback & Outlets>(() => {
    const show = (change: Partial<Shown>) => setShown((before) => ({ ...before, ...change }));
    const changeOutlets = (change: (outlets: string[]) => string[]) =>
      setShown((before) => ({ ...before, outlets: change(before.outlets) }));
    return {
      toast: (text, options) => show({ toast: { text, ...options } }),
      clearToast: () => show({ toast: null }),
      confirm: (question) =>
        new Promise((resolve) => {
          const answer = (yes: boolean) => {
            show({ question: null });
            resolve(yes);
          };
          show({ question: { ...question, answer } });
        }),
      addOutlet(id) {
        changeOutlets((outlets) => [...outlets, id]);
        return () => changeOutlets((outlets) => outlets.filter((other) => other !== id));
      },
    };
  }, []);

  return (
    <FeedbackContext value={feedback}>
      <ShownContext value={shown}>{children}</ShownContext>
    </FeedbackContext>
  );
}
