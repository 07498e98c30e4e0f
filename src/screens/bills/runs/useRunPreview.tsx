import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { RunPreview } from '../../../../domain/billRuns';
import type { RunSource } from '../../../../domain/contracts/billRuns';
import { useWorkplace } from '../../../context/place';
import { call, newId } from '../../../services/call';
import { asRefusal } from '../../../services/refusals';
import { PreviewSheet } from './PreviewSheet';

/**
 * The last steps of every kind of run: `show` its count and total, start it, and go on to its
 * progress. Render the `sheet`. A form passes the `leave` of its guard.
 */
export function useRunPreview(leave = (navigate: () => void) => navigate()) {
  const navigation = useNavigation();
  const { estateId } = useWorkplace();
  const [runId] = useState(newId);
  const [shown, setShown] = useState<{ source: RunSource; preview: RunPreview }>();

  async function show(source: RunSource) {
    setShown({ source, preview: await call('bills', 'previewRun', { estateId, runId, source }) });
  }

  async function start(despiteTwin: boolean) {
    if (!shown) return;
    const { source, preview } = shown;
    const tally = { count: preview.count, totalFen: preview.totalFen };
    try {
      await call('bills', 'startRun', { estateId, runId, source, shown: tally, despiteTwin });
    } catch (error) {
      if (asRefusal(error).code === 'runChanged') await show(source);
      throw error;
    }
    setShown(undefined);
    leave(() => navigation.dispatch(StackActions.replace('BillRun', { runId })));
  }

  return {
    show,
    sheet: shown && (
      <PreviewSheet preview={shown.preview} onStart={start} onClose={() => setShown(undefined)} />
    ),
  };
}
