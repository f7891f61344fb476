import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import LICENSES from './licenses.json';

function LicenseSection({ title, libraries, text }: (typeof LICENSES)[number]): ReactNode {
  const [isTextShown, setTextShown] = useState(false);
  return (
    <Section title={title}>
      {libraries.map(([name, notice]) => (
        <View key={name}>
          <AppText>{name}</AppText>
          <AppText variant="caption" selectable>
            {notice}
          </AppText>
        </View>
      ))}
      {text !== '' && (
        <Button
          label={isTextShown ? 'Hide the license' : 'Read the license'}
          onPress={() => setTextShown(!isTextShown)}
        />
      )}
      {isTextShown &&
        text.split('\n\n').map((paragraph, index) => (
          <AppText key={index} variant="caption">
            {paragraph}
          </AppText>
        ))}
    </Section>
  );
}

export function LicensesScreen(): ReactNode {
  return (
    <Screen title="Licenses">
      <AppText>Trackside includes these libraries and fonts.</AppText>
      {LICENSES.map((license) => (
        <LicenseSection key={license.title} {...license} />
      ))}
    </Screen>
  );
}
