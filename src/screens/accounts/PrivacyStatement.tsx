import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';

export function Paragraphs({
  sections,
}: {
  sections: Record<string, { title: string; body: string }>;
}) {
  return (
    <Panel>
      {Object.values(sections).map(({ title, body }) => (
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

export function PrivacyStatement() {
  const { t } = useTranslation();
  return <Paragraphs sections={t('privacy.sections', { returnObjects: true })} />;
}
