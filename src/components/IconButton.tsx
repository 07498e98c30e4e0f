import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useLook } from '../context/look';
import { useAction } from '../hooks/useAction';
import { CountBadge } from './Tag';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { useTargetClass } from './tones';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  filled?: boolean;
  disabled?: boolean;
  /** Every quick tap counts. */
  repeats?: boolean;
  badge?: number;
  /** For a screen reader, where the badge does not count something new. */
  spokenLabel?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  filled,
  disabled,
  repeats,
  badge = 0,
  spokenLabel,
}: Props) {
  const { t } = useTranslation();
  const { colours } = useLook();
  const { run, busy } = useAction(onPress);
  const tone = filled ? 'white' : 'ink';

  return (
    <Tappable
      role="button"
      aria-label={spokenLabel ?? (badge ? t('common.badge', { label, count: badge }) : label)}
      aria-busy={busy}
      disabled={disabled}
      repeats={repeats}
      onPress={run}
      className={`items-center justify-center rounded-[14px] border border-line active:opacity-70 ${useTargetClass()} ${filled ? 'bg-filled' : 'bg-surface'} ${disabled ? 'opacity-50' : ''}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[tone]} />
      ) : (
        <Icon name={icon} tone={tone} />
      )}
      <CountBadge count={badge} className="absolute -right-1.5 -top-1.5" />
    </Tappable>
  );
}
