import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useBoxClass } from './TextBox';

interface Props {
  label: string;
  /** What is chosen, in words. */
  shown: string | undefined;
  onPress: () => void;
  icon?: IconName;
  invalid?: boolean;
  disabled?: boolean;
}

/** Looks like a text box, and opens a picker. */
export function PickerBox({
  label,
  shown,
  onPress,
  icon = 'expand-more',
  invalid,
  disabled,
}: Props) {
  const { t } = useTranslation();
  const text = shown ?? t('common.choose');
  return (
    <Tappable
      role="button"
      aria-label={`${label}: ${text}`}
      disabled={disabled}
      onPress={onPress}
      className={`flex-row items-center gap-2 active:opacity-70 ${useBoxClass(invalid)} ${disabled ? 'opacity-50' : ''}`}
    >
      <Text tone={shown ? 'ink' : 'muted'} className="flex-1">
        {text}
      </Text>
      <Icon name={icon} tone="muted" />
    </Tappable>
  );
}
