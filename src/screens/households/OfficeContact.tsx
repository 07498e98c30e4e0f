import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { dialLink } from '../../../domain/links';
import { Button } from '../../components/Button';
import { Waiting } from '../../components/Loaded';
import { GradientPanel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useLive } from '../../hooks/useLive';
import { estateById } from '../../services/households';

export function OfficeContact({ estateId }: { estateId: string }) {
  const { t } = useTranslation();
  const estate = useLive(estateById(estateId));
  if (!estate.data) return <Waiting live={estate} rows={1} />;
  const { officePhone, officeHours } = estate.data;
  if (!officePhone && !officeHours) return null;

  const link = dialLink(officePhone);
  return (
    <GradientPanel tone="accent">
      <View className="gap-1">
        <Text tone="white">{t('tickets.officeDesk')}</Text>
        <Text selectable variant="headline" tone="white">
          {officePhone}
        </Text>
        <Text tone="white">{officeHours}</Text>
      </View>
      {link ? (
        <Button
          kind="white"
          icon="call"
          label={t('tickets.call')}
          onPress={() => Linking.openURL(link)}
        />
      ) : null}
    </GradientPanel>
  );
}
