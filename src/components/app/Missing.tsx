import { Canvas, QuietMessage, ScrollPage } from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function Missing({ what }: { what: 'exercise' | 'text' | 'page' }) {
  const navigation = useRootNavigation();
  return (
    <Canvas bloom="middle" bottomless>
      <ScrollPage>
        <QuietMessage
          icon="compass"
          title={`That ${what} could not be found`}
          detail="The link may be mistyped, or meant for another version of Andante."
          action={{ label: 'Go to Home', run: () => navigation.popTo('Tabs', { screen: 'Home' }) }}
        />
      </ScrollPage>
    </Canvas>
  );
}
