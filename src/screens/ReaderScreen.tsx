import { ReaderView } from '@/components/read/ReaderView';
import { ContentGate } from '@/components/unlock/ContentGate';
import { findText } from '@/content/catalogue';
import type { ScreenProps } from '@/types/navigation';

export function ReaderScreen({ navigation, route }: ScreenProps<'Reader'>) {
  const leave = () => navigation.popTo('ReadList');
  return (
    <ContentGate kind="text" item={findText(route.params.id)}>
      {(text) => <ReaderView key={text.id} text={text} onLeave={leave} />}
    </ContentGate>
  );
}
