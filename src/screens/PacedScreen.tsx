import { PacedView } from '@/components/paced/PacedView';
import { ScreenContainer } from '@/components/ui';
import { useVisit } from '@/hooks/practice/useVisit';
import { useContent, useUnlocked, useVisitSetting } from '@/hooks/useStores';
import { isContentAvailable } from '@/lib/access';
import { getDefaultSet } from '@/stores/contentStore';
import type { ScreenProps, VisitParams } from '@/types/navigation';

/** Resolves the selected set. One that is deleted, unknown or locked gives the default set. */
function PacedVisit({ params }: { params: VisitParams | undefined }) {
  const { settings, repeatsDaf } = useVisit(params);
  const isUnlocked = useUnlocked();
  const setId = useVisitSetting(settings, 'pacedSetId').value;
  const selectedSet = useContent((content) => content.findSet(setId));
  const isLoaded = useContent((content) => content.isLoaded);
  if (setId && !selectedSet && !isLoaded) return <ScreenContainer accent="paced" glow="middle" />;

  const set =
    selectedSet && isContentAvailable(selectedSet, isUnlocked) ? selectedSet : getDefaultSet();
  return <PacedView set={set} settings={settings} startsWithDaf={repeatsDaf} />;
}

export function PacedScreen({ route: { params } }: ScreenProps<'Paced'>) {
  return <PacedVisit key={params?.sessionId} params={params} />;
}
