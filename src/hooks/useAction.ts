import { useRef, useState } from 'react';
import { useFeedback } from '../context/feedback';
import { refusalText } from '../i18n/format';
import { asRefusal } from '../services/refusals';

/** Runs a handler one call at a time, tells while it is busy, and toasts its failure. */
export function useAction(handler: (() => unknown) | undefined) {
  const { toast } = useFeedback();
  const [busy, setBusy] = useState(false);
  // State alone would let a second tap in before the next render.
  const running = useRef(false);

  async function run() {
    if (running.current) return;
    running.current = true;
    try {
      const result = handler?.();
      if (result instanceof Promise) {
        setBusy(true);
        await result;
      }
    } catch (error) {
      toast(refusalText(asRefusal(error)), { tone: 'bad' });
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
