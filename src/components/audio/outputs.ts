import type { IconName } from '@/components/ui';
import type { OutputKind } from '@/types/audio';

export const OUTPUTS: Record<OutputKind, { name: string; icon: IconName }> = {
  wired: { name: 'Wired', icon: 'headset' },
  usb: { name: 'USB', icon: 'headset' },
  bluetooth: { name: 'Bluetooth', icon: 'bluetooth' },
  speaker: { name: 'Speaker', icon: 'volume-medium' },
  other: { name: 'Other output', icon: 'radio-outline' },
};
