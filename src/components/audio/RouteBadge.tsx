import { Badge } from '@/components/ui';
import { useAudioRoute } from '@/hooks/useStores';
import { isHeadphones } from '@/lib/route';

import { OUTPUTS } from './outputs';

export function RouteBadge({ calibrated }: { calibrated?: boolean }) {
  const { output } = useAudioRoute();
  const { name, icon } = OUTPUTS[output];
  return (
    <Badge
      icon={icon}
      text={calibrated ? `${name} · calibrated` : name}
      tone={isHeadphones(output) ? 'onset' : undefined}
    />
  );
}
