import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Panel, SectionTitle } from '../../components/Panel';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useTargetClass } from '../../components/tones';

/** For those who cannot choose among them. */
export function OptionList({ options }: { options: string[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('votes.fields.options')}</SectionTitle>
      <Panel>
        {options.map((option, index) => (
          <View key={option} className="flex-row gap-3">
            <Text variant="strong" tone="accent" className="min-w-4">
              {index + 1}
            </Text>
            <Text variant="strong" className="flex-1">
              {option}
            </Text>
          </View>
        ))}
      </Panel>
    </>
  );
}

interface Props {
  options: string[];
  chosen: number | undefined;
  locked: boolean;
  onChoose: (index: number) => void;
}

export function OptionPicker({ options, chosen, locked, onChoose }: Props) {
  const { t } = useTranslation();
  const target = useTargetClass();
  return (
    <View role="radiogroup" aria-label={t('votes.fields.options')} className="gap-2">
      {options.map((option, index) => {
        const on = index === chosen;
        return (
          <Tappable
            key={option}
            role="radio"
            aria-checked={on}
            disabled={locked}
            onPress={() => onChoose(index)}
            className={`flex-row items-center gap-3 rounded-control border-2 p-3.5 active:opacity-70 ${target} ${on ? 'border-accent bg-accent-tint' : 'border-line bg-surface'}`}
          >
            <Icon
              name={on ? 'check-circle' : 'radio-button-unchecked'}
              tone={on ? 'accent' : 'muted'}
            />
            <Text variant="strong" className="flex-1">
              {option}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
