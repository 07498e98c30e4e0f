import { View } from 'react-native';
import { Button } from '../../src/components/Button';
import { steer } from './stack';
import { usePolled } from './usePolled';

export function JobsTool() {
  return (
    <View className="flex-row flex-wrap gap-2">
      {usePolled<string[]>('/jobs')?.map((name) => (
        <Button key={name} kind="soft" label={name} onPress={() => steer(`/jobs/${name}`, {})} />
      ))}
    </View>
  );
}
