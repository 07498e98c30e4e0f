import { useEffect, useId } from 'react';
import { useFeedback, useShownFeedback } from '../../context/feedback';
import { ConfirmDialog } from './ConfirmDialog';
import { ToastBar } from './ToastBar';

/** Where toasts and questions are drawn: one at the root, and one in each open sheet. */
export function FeedbackOutlet() {
  const id = useId();
  const { addOutlet, clearToast } = useFeedback();
  const { toast, question, outlets } = useShownFeedback();
  useEffect(() => addOutlet(id), [addOutlet, id]);

  if (outlets.at(-1) !== id) return null;
  return (
    <>
      {toast && <ToastBar message={toast} onGone={clearToast} />}
      {question && <ConfirmDialog {...question} />}
    </>
  );
}
