import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';

export const CONSOLE_LINKS: { label: string; icon: IconName; href: Href }[] = [
  { label: 'Sessions', icon: 'format-list-numbered', href: '/sessions' },
  { label: 'Sync', icon: 'flare', href: '/sync' },
  { label: 'Devices', icon: 'bluetooth', href: '/devices' },
  { label: 'Lock', icon: 'lock-outline', href: '/lock' },
  { label: 'Blackout', icon: 'dark-mode', href: '/blackout' },
  { label: 'Settings', icon: 'tune', href: '/settings' },
];

export function ConsoleLinks(): ReactNode {
  return (
    <View role="navigation" style={styles.links}>
      {CONSOLE_LINKS.map(({ label, icon, href }) => (
        <Touchable key={label} role="link" aria-label={label} onPress={() => router.navigate(href)} style={styles.link}>
          <Icon name={icon} />
          <AppText variant="label" allowFontScaling={false} style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create(({ minTouchSize }) => ({
  links: { flex: 1, flexDirection: 'row' },
  link: { flex: 1, alignItems: 'center', justifyContent: 'center', minWidth: minTouchSize },
  label: { fontSize: 13, letterSpacing: 0 },
}));
