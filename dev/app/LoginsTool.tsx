import { useState } from 'react';
import { View } from 'react-native';
import { language } from '../../domain/fields';
import { Button } from '../../src/components/Button';
import { Chips } from '../../src/components/forms/Chips';
import { currentLanguage } from '../../src/i18n';
import { demoEstateNames, demoPhone, demoRoles } from '../demo/people';
import { signInAs } from './signInAs';

const estates = language.options.map((value) => ({ value, label: demoEstateNames[value] }));

export function LoginsTool() {
  const [estate, setEstate] = useState(currentLanguage);
  return (
    <>
      <Chips label="Demo estate" options={estates} value={estate} onChange={setEstate} />
      <View className="flex-row flex-wrap gap-2">
        {demoRoles.map((role) => (
          <Button
            key={role}
            kind="soft"
            label={role}
            onPress={() => signInAs(demoPhone(estate, role))}
          />
        ))}
      </View>
    </>
  );
}
