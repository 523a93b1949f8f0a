import { useStore } from 'zustand';

import { Meter } from '@/components/ui';
import type { PlaceStore } from '@/hooks/practice/usePacer';
import { shareDone } from '@/lib/pace/place';
import type { Script } from '@/lib/pace/script';

interface Props {
  script: Script;
  place: PlaceStore;
  finished: boolean;
}

export function ReadingProgress({ script, place, finished }: Props) {
  const share = useStore(place, (now) => Math.round(100 * shareDone(now, script)) / 100);
  return <Meter label="Reading progress" ratio={finished ? 1 : share} />;
}
