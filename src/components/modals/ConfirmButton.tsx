import { useFeedback, type Question } from '../../context/feedback';
import { Button, type ButtonProps } from '../Button';

interface Props extends Pick<ButtonProps, 'kind' | 'icon' | 'className'> {
  words: Question & { done: string };
  danger?: boolean;
  onConfirm: () => Promise<unknown>;
}

/** A button for a change on the server. It asks first, and toasts after. */
export function ConfirmButton({ words: { done, ...question }, danger, onConfirm, ...look }: Props) {
  const { confirm, toast } = useFeedback();

  async function ask() {
    if (!(await confirm({ ...question, danger }))) return;
    await onConfirm();
    toast(done);
  }

  return (
    <Button
      kind={danger ? 'softDanger' : 'filled'}
      {...look}
      needsNetwork
      label={question.action}
      onPress={ask}
    />
  );
}
