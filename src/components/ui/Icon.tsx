import Ionicons from '@expo/vector-icons/Ionicons';

import { type Tone, useTone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 20, tone = 'text' }: Props) {
  return <Ionicons name={name} size={size} color={useTone(tone)} aria-hidden />;
}
