import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { useFeedback } from '../context/feedback';
import { refusalText } from '../i18n/format';
import { asRefusal } from '../services/refusals';

/** A form that is checked by the same schema as the server's input. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  // The keyboard's Enter and the button are two ways to send the same form.
  const sending = useRef(false);
  const { toast } = useFeedback();
  const inView = useRef(false);
  useEffect(() => {
    inView.current = true;
    return () => void (inView.current = false);
  }, []);

  async function send(save: (values: Output) => unknown, values: Output) {
    try {
      await save(values);
    } catch (error) {
      const refusal = asRefusal(error);
      // A form can be closed while its save is on the way.
      if (!inView.current) return toast(refusalText(refusal), { tone: 'bad' });
      const field = refusal.values.field as Path<Input> | undefined;
      const place = field && form.getValues(field) !== undefined ? field : 'root';
      form.setError(place, { type: 'worded', message: refusalText(refusal) });
    }
  }

  /** Checks the form and saves it. A refusal shows beside its field, or else in `FormError`. */
  const submit = (save: (values: Output) => unknown) => async () => {
    if (sending.current) return;
    sending.current = true;
    try {
      await form.handleSubmit((values) => send(save, values))();
    } finally {
      sending.current = false;
    }
  };

  return { ...form, submit };
}
