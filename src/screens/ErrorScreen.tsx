import type { FallbackProps } from 'react-error-boundary';

import { ScreenContainer, EmptyView, ScrollPage } from '@/components/ui';

/** The broken screens have unmounted by now, which closed the audio and saved the session. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <ScreenContainer glow="middle" omitsBottomInset>
      <ScrollPage>
        <EmptyView
          icon="leaf"
          title="Something went wrong"
          detail="The sound has stopped, and your log is safe."
          action={{ label: 'Go to Home', onPress: resetErrorBoundary }}
        />
      </ScrollPage>
    </ScreenContainer>
  );
}
