import { Text } from '../../src/components/Text';
import { demoEstateNames, vacantFlat } from '../demo/people';

export function InvitesTool() {
  const { building, unit, code } = vacantFlat;
  return (
    <Text selectable>
      In {Object.values(demoEstateNames).join(' or ')}, building {building}, unit {unit} starts with
      the invite code <Text variant="strong">{code}</Text>.
    </Text>
  );
}
