import { Text as NativeText, type TextProps } from 'react-native';
import { useLook } from '../context/look';
import { inkClasses, type InkTone } from './tones';
import { typeface } from './typeface';

// Weight, usual size, and size in large-text mode.
const variants = {
  display: ['font-extrabold', 'text-[36px] leading-[44px]', 'text-[38px] leading-[46px]'],
  headline: ['font-extrabold', 'text-[22px] leading-[30px]', 'text-[26px] leading-[34px]'],
  title: ['font-extrabold', 'text-[19px] leading-[26px]', 'text-[22px] leading-[30px]'],
  heading: ['font-extrabold', 'text-[16px] leading-[22px]', 'text-[20px] leading-[28px]'],
  strong: ['font-semibold', 'text-[15px] leading-[21px]', 'text-[19px] leading-[27px]'],
  body: ['font-normal', 'text-[15px] leading-[22px]', 'text-[19px] leading-[28px]'],
  label: ['font-semibold', 'text-[13px] leading-[18px]', 'text-[18px] leading-[25px]'],
  caption: ['font-normal', 'text-[13px] leading-[18px]', 'text-[18px] leading-[25px]'],
  tag: ['font-semibold', 'text-[12px] leading-[16px]', 'text-[15px] leading-[20px]'],
} as const;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: InkTone;
}

export function Text({ variant = 'body', tone, className = '', ...props }: Props) {
  const [weight, usual, large] = variants[variant];
  const size = useLook().largeText ? large : usual;
  const ink = inkClasses[tone ?? (variant === 'caption' ? 'muted' : 'ink')];
  return (
    <NativeText style={typeface} className={`${weight} ${size} ${ink} ${className}`} {...props} />
  );
}
