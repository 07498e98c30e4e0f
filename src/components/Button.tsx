import { ActivityIndicator } from 'react-native';
import { useLook } from '../context/look';
import { useAction } from '../hooks/useAction';
import { useIsOffline } from '../stores/connection';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import type { InkTone } from './tones';

const kinds = {
  filled: ['bg-filled', 'white'],
  soft: ['bg-accent-tint', 'accent'],
  plain: ['bg-transparent', 'accent'],
  danger: ['bg-filled-bad', 'white'],
  softDanger: ['bg-bad-tint', 'bad'],
  // These three sit on a gradient card.
  white: ['bg-white', 'filled'],
  whiteDanger: ['bg-white', 'filled-bad'],
  veil: ['bg-veil', 'white'],
} as const satisfies Record<string, [string, InkTone]>;

export interface ButtonProps {
  label: string;
  /** While its promise is pending the button shows progress and ignores taps. Failures toast. */
  onPress: () => unknown;
  kind?: keyof typeof kinds;
  icon?: IconName;
  disabled?: boolean;
  /** Disables the button while the phone is offline. */
  needsNetwork?: boolean;
  /** For a screen reader, where the label alone would not say what it acts on. */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  kind = 'filled',
  icon,
  className = '',
  ...props
}: ButtonProps) {
  const { colours, largeText } = useLook();
  const { run, busy } = useAction(onPress);
  const offline = useIsOffline();
  const disabled = Boolean(props.disabled || (props.needsNetwork && offline));
  const [ground, tone] = kinds[kind];
  const height = largeText ? 'min-h-[60px]' : 'min-h-12';

  return (
    <Tappable
      role="button"
      aria-label={props.spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={run}
      className={`flex-row items-center justify-center gap-2 rounded-control px-4 py-2 active:opacity-70 ${height} ${ground} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {busy && <ActivityIndicator aria-hidden color={colours[tone]} />}
      {!busy && icon && <Icon name={icon} tone={tone} size={20} />}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}
