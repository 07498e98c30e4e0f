import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';

export function PrivacyStatement() {
  const { t } = useTranslation();
  const sections = Object.values(t('privacy.sections', { returnObjects: true }));
  return (
    <Panel>
      {sections.map(({ title, body }) => (
        <View key={title} className="gap-1 p-1">
          <Text role="heading" aria-level={2} variant="strong">
            {title}
          </Text>
          <Text tone="muted">{body}</Text>
        </View>
      ))}
    </Panel>
  );
}
