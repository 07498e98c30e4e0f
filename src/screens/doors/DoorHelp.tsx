import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { dialLink } from '../../../domain/links';
import { Button } from '../../components/Button';
import { useHome } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { estateById } from '../../services/households';

/** Two ways to reach the office, for someone whom a door keeps out. */
export function DoorHelp() {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const phone = useLive(estateById(useHome().estateId)).data?.officePhone ?? '';
  const link = dialLink(phone);
  return (
    <View className="flex-row flex-wrap gap-2">
      {link ? (
        <Button
          kind="soft"
          icon="call"
          className="max-w-full grow"
          label={phone}
          spokenLabel={t('doors.callOffice', { phone })}
          onPress={() => Linking.openURL(link)}
        />
      ) : null}
      <Button
        kind="soft"
        className="max-w-full grow"
        label={t('doors.contactService')}
        onPress={() => linkTo('/service')}
      />
    </View>
  );
}
