import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Live } from '../hooks/useLive';
import { refusalText } from '../i18n/format';
import { useIsOffline } from '../stores/connection';
import { LoadingRows } from './LoadingRows';
import { Message } from './Message';
import { Row } from './Row';

/** Stands in for data that has not come: loading, offline, or failed with a retry. */
export function Waiting({ live, rows }: { live: Live<unknown>; rows?: number }) {
  const { t } = useTranslation();
  if (useIsOffline()) {
    const look = { icon: 'cloud-off', tone: 'warning', title: t('common.offline.title') } as const;
    const body = t('common.offline.body');
    // A screen of several parts would otherwise be filled with the same message.
    return rows ? <Row {...look} detail={body} /> : <Message {...look} body={body} />;
  }
  if (!live.error) return <LoadingRows count={rows} />;
  return (
    <Message
      icon="error-outline"
      tone="bad"
      title={t('common.failed')}
      body={refusalText(live.error)}
      action={{ label: t('common.retry'), kind: 'soft', onPress: live.retry }}
    />
  );
}

interface Props<Value> {
  live: Live<Value>;
  /** How many rows the skeleton has. */
  rows?: number;
  children: (data: NonNullable<Value>) => ReactNode;
}

/** Draws live data once it is there, and the right state until then. */
export function Loaded<Value>({ live, rows, children }: Props<Value>) {
  const { t } = useTranslation();
  if (live.data === undefined) return <Waiting live={live} rows={rows} />;
  if (live.data === null) {
    return (
      <Message
        icon="search-off"
        tone="muted"
        title={t('common.missing.title')}
        body={t('common.missing.body')}
      />
    );
  }
  return children(live.data);
}
