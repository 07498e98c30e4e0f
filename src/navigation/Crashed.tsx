import { CommonActions, useNavigation } from '@react-navigation/native';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Message } from '../components/Message';
import { Page } from '../components/Page';
import { wipeMirror } from '../services/live/mirror';

/** Stands in for a screen that threw while it was being drawn. */
export function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // A damaged copy on the phone would bring the screen down again at every launch.
  const retry = () => wipeMirror().then(resetErrorBoundary);
  const goHome = () => navigation.dispatch(CommonActions.reset({ routes: [{ name: 'Tabs' }] }));

  return (
    <Page title={t('common.appName')}>
      <Message
        icon="error-outline"
        tone="bad"
        title={t('common.crashed.title')}
        body={t('common.crashed.body')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
      <Button kind="soft" label={t('console.backToApp')} onPress={goHome} />
    </Page>
  );
}
