import { useState, type ComponentProps } from 'react';
import { useFeedback } from '../../context/feedback';
import { Button } from '../Button';
import { ReasonSheet } from './ReasonSheet';

interface Props extends Pick<ComponentProps<typeof ReasonSheet>, 'rule' | 'onConfirm'> {
  words: Record<'action' | 'title' | 'body' | 'confirm' | 'done', string>;
}

/** A button for something that cannot be undone. It asks for the reason first, and toasts after. */
export function ReasonButton({ words, rule, onConfirm }: Props) {
  const { toast } = useFeedback();
  const [asking, setAsking] = useState(false);

  async function confirm(reason: string) {
    await onConfirm(reason);
    toast(words.done);
  }

  return (
    <>
      <Button kind="softDanger" label={words.action} onPress={() => setAsking(true)} />
      {asking && (
        <ReasonSheet
          title={words.title}
          body={words.body}
          action={words.confirm}
          rule={rule}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
