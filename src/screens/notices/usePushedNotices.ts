import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFeedback } from '../../context/feedback';
import { useGateways } from '../../context/gateways';
import { wordNotice } from './wording';

/** Shows a pushed notice as a toast that opens it. */
export function usePushedNotices() {
  const { push } = useGateways();
  const { toast } = useFeedback();
  const navigation = useNavigation();

  useEffect(() => {
    push?.register().catch(console.warn);
    return push?.onMessage((notice) =>
      toast(wordNotice(notice).title, {
        tone: 'accent',
        onPress: () => navigation.navigate('Notice', { noticeId: notice.id }),
      }),
    );
  }, [push, toast, navigation]);
}
