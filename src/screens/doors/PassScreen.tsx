import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { endingOf, passLink, type VisitorPass } from '../../../domain/passes';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Message } from '../../components/Message';
import { ConfirmButton } from '../../components/modals/ConfirmButton';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { QrCode } from '../../components/QrCode';
import { Text } from '../../components/Text';
import { useHome } from '../../context/place';
import { useCopy } from '../../hooks/useCopy';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routeTable';
import { serverUrl } from '../../services/backend';
import { call } from '../../services/call';
import { myDoors, passById } from '../../services/doors';
import { useAccess } from '../../stores/session';
import { passTerms, passTitle } from './wording';

const hasShareSheet = Platform.OS !== 'web' || 'share' in navigator;

/** A browser reports a closed share sheet as an error. */
function unlessClosed(error: Error) {
  if (error.name !== 'AbortError') throw error;
}

function GoodPass({ pass }: { pass: VisitorPass }) {
  const { t } = useTranslation();
  const copy = useCopy();
  const doors = useLive(myDoors(useAccess(), pass.estateId)).data ?? [];
  const link = passLink(serverUrl(), pass.token);
  const share = () =>
    Share.share({ message: t('doors.pass.message', { link }) }).catch(unlessClosed);

  const revoking = {
    action: t('doors.pass.revoke'),
    title: t('doors.pass.revokeTitle'),
    body: t('doors.pass.revokeBody'),
    done: t('doors.pass.revoked'),
  };
  const revoke = () =>
    call('doors', 'revokePass', { householdId: pass.householdId, passId: pass.id });

  return (
    <>
      <Panel>
        <Text role="heading" aria-level={2} variant="title" className="mt-2 text-center">
          {passTitle(pass)}
        </Text>
        <QrCode value={link} label={t('doors.pass.qr')} />
        <Text variant="strong" className="text-center">
          {passTerms(pass).join('\n')}
        </Text>
        <Text tone="muted" className="text-center">
          {doors
            .filter(({ id }) => pass.doorIds.includes(id))
            .map(({ name }) => name)
            .join(' · ')}
        </Text>
      </Panel>
      <Text variant="caption" className="px-1 text-center">
        {t('doors.pass.hint')}
      </Text>
      {hasShareSheet && <Button icon="share" label={t('doors.pass.share')} onPress={share} />}
      <Button
        kind={hasShareSheet ? 'soft' : 'filled'}
        icon="link"
        label={t('doors.pass.copy')}
        onPress={() => copy(link)}
      />
      <ConfirmButton danger words={revoking} onConfirm={revoke} />
    </>
  );
}

export function PassScreen({ navigation, route }: ScreenProps<'Pass'>) {
  const { t } = useTranslation();
  const now = useNow();
  const live = useLive(passById(route.params.passId, useHome()));
  const ending = live.data && endingOf(live.data, now);

  return (
    <Page title={t('doors.pass.title')} live={live}>
      <Loaded live={live}>
        {(pass) =>
          ending ? (
            <Message
              icon="block"
              tone="muted"
              title={passTitle(pass)}
              body={t(`refusals.${ending}`)}
              action={{ label: t('doors.pass.new'), onPress: () => navigation.replace('NewPass') }}
            />
          ) : (
            <GoodPass pass={pass} />
          )
        }
      </Loaded>
    </Page>
  );
}
