import type { Live } from '../hooks/useLive';
import { Loaded } from './Loaded';
import { Page } from './Page';

/** Stands in for a form while the document that it starts from is loading, failed or missing. */
export function UnloadedPage({ title, live }: { title: string; live: Live<unknown> }) {
  return (
    <Page title={title}>
      <Loaded live={live}>{() => null}</Loaded>
    </Page>
  );
}
