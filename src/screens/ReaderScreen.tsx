import { ReaderView } from '@/components/read/ReaderView';
import { ContentGate } from '@/components/unlock/ContentGate';
import { useContent } from '@/hooks/useStores';
import type { ScreenProps } from '@/types/navigation';

export function ReaderScreen({ navigation, route: { params } }: ScreenProps<'Reader'>) {
  const item = useContent((content) => content.findText(params.id));
  const isFromList = !item?.ownTextId && !params.sessionId;
  const handleFinish = () => (isFromList ? navigation.popTo('ReadList') : navigation.goBack());
  return (
    <ContentGate kind="text" item={item} destination={['Reader', params]}>
      {(text) => (
        <ReaderView
          key={`${text.id}:${params.sessionId}`}
          text={text}
          params={params}
          onFinish={handleFinish}
        />
      )}
    </ContentGate>
  );
}
