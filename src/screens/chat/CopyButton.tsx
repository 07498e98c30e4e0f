import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useCopy } from '../../hooks/useCopy';

/** Draws nothing for a picture, which has no text. */
export function CopyButton({ text, onCopied }: { text: string; onCopied: () => void }) {
  const { t } = useTranslation();
  const copy = useCopy();
  if (!text) return null;
  return (
    <Button
      kind="soft"
      icon="content-copy"
      label={t('chat.actions.copy')}
      onPress={() => copy(text).then(onCopied)}
    />
  );
}
