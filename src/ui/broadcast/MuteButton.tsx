import type { ReactNode } from 'react';

import { Button } from '../components/Button';
import { useServices } from '../servicesContext';
import { useBroadcast } from './useBroadcast';

export function MuteButton(): ReactNode {
  const { broadcaster, haptics } = useServices();
  const isMuted = useBroadcast((state) => state.isMuted);
  const toggleMute = (): void => {
    broadcaster.setMuted(!isMuted);
    haptics.playImpact();
  };
  if (isMuted) return <Button variant="icon" icon="mic-off" label="Unmute" color="warning" onPress={toggleMute} />;
  return <Button variant="icon" icon="mic" label="Mute" onPress={toggleMute} />;
}
