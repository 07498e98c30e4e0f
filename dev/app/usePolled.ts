import { useEffect, useState } from 'react';
import { steer } from './stack';

/** What a stand-in control answers, asked every second. */
export function usePolled<Reply>(path: string) {
  const [reply, setReply] = useState<Reply>();
  useEffect(() => {
    const ask = () => steer<Reply>(path).then(setReply, () => setReply(undefined));
    void ask();
    const timer = setInterval(ask, 1000);
    return () => clearInterval(timer);
  }, [path]);
  return reply;
}
