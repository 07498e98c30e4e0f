import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips } from '../../components/forms/Chips';
import { Labelled } from '../../components/forms/Labelled';
import { Toggle } from '../../components/forms/Toggle';
import { Panel } from '../../components/Panel';
import { currentLanguage } from '../../i18n';
import { usePreferences, type Preferences } from '../../stores/preferences';

// Each in its own script, for someone who cannot read the current one.
const languages = [
  { value: 'zh', label: '中文' },
  { value: 'en', label: 'English' },
] as const;
const themes = ['device', 'light', 'dark'] as const;

const setLanguage = (language: Preferences['language']) => usePreferences.setState({ language });

function LargeTextToggle() {
  const { t } = useTranslation();
  const on = usePreferences((preferences) => preferences.largeText);
  return (
    <Toggle
      label={t('accounts.largeText')}
      on={on}
      onChange={(largeText) => usePreferences.setState({ largeText })}
    />
  );
}

/** What someone must be able to change before they can read the first screen. */
export function ReadingSettings() {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Chips
        label={t('accounts.language')}
        options={languages}
        value={currentLanguage()}
        onChange={setLanguage}
      />
      <LargeTextToggle />
    </View>
  );
}

export function DisplaySettings() {
  const { t } = useTranslation();
  const { language, theme } = usePreferences();
  return (
    <Panel>
      <Labelled label={t('accounts.language')}>
        <Chips<Preferences['language']>
          label={t('accounts.language')}
          options={[{ value: 'device', label: t('accounts.followDevice') }, ...languages]}
          value={language}
          onChange={setLanguage}
        />
      </Labelled>
      <Labelled label={t('accounts.theme')}>
        <Chips
          label={t('accounts.theme')}
          options={themes.map((value) => ({ value, label: t(`accounts.themes.${value}`) }))}
          value={theme}
          onChange={(chosen) => usePreferences.setState({ theme: chosen })}
        />
      </Labelled>
      <LargeTextToggle />
    </Panel>
  );
}
