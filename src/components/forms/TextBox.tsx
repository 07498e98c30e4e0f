import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useLook } from '../../context/look';
import { Icon } from '../Icon';
import { typeface } from '../typeface';

/** The box that text inputs and pickers share. */
export function useBoxClass(invalid = false) {
  const height = useLook().largeText ? 'min-h-[60px]' : 'min-h-12';
  return `rounded-control border bg-surface px-4 py-2.5 ${height} ${invalid ? 'border-bad' : 'border-field-line'}`;
}

export const useBoxTextClass = () =>
  useLook().largeText ? 'text-[20px] text-ink' : 'text-[16px] text-ink';

export interface TextBoxProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({ label, invalid, className = '', ...props }: TextBoxProps) {
  const { scheme } = useLook();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      keyboardAppearance={scheme}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={typeface}
      className={`placeholder:text-muted web:outline-accent ${useBoxClass(invalid)} ${useBoxTextClass()} ${className}`}
      {...props}
    />
  );
}

export function SearchBox(props: TextBoxProps) {
  return (
    <View className="justify-center">
      <TextBox
        role="searchbox"
        placeholder={props.label}
        autoCorrect={false}
        autoCapitalize="none"
        maxLength={60}
        className="pl-12"
        {...props}
      />
      <View pointerEvents="none" className="absolute left-4">
        <Icon name="search" tone="muted" />
      </View>
    </View>
  );
}
