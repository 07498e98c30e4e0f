import { formatPhone } from '../../domain/phone';
import type { CodeMessage } from '../../functions/src/accounts/gateway';
import { Text } from '../../src/components/Text';
import { usePolled } from './usePolled';

export function SmsTool() {
  const last = usePolled<CodeMessage | null>('/inbox');
  if (!last) return <Text variant="caption">None yet. Sign in with any mobile number.</Text>;
  return (
    <Text selectable>
      <Text variant="headline">{last.code}</Text> to {formatPhone(last.phone)}
    </Text>
  );
}
