import { ScreenContainer, EmptyView, ScrollPage } from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function Missing({ what }: { what: 'exercise' | 'text' | 'page' }) {
  const navigation = useRootNavigation();
  return (
    <ScreenContainer glow="middle" omitsBottomInset>
      <ScrollPage>
        <EmptyView
          icon="compass"
          title={`That ${what} could not be found`}
          detail="The link may be mistyped, or meant for another version of Andante."
          action={{
            label: 'Go to Home',
            onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
          }}
        />
      </ScrollPage>
    </ScreenContainer>
  );
}
