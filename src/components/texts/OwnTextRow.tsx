import { Icon, IconDisc, ListRow } from '@/components/ui';
import { useLastPractised } from '@/hooks/log/useLastPractised';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useContent, useOwnTexts } from '@/hooks/useStores';
import { formatCount, joinDetails } from '@/lib/format';
import { resolveTitle } from '@/lib/ownTexts';
import type { OwnText } from '@/lib/schemas';

/** A saved text, which opens its screen, or the draft of a new one, which opens the editor. */
export function OwnTextRow({ text }: { text: OwnText }) {
  const navigation = useRootNavigation();
  const { id } = text;
  const savedText = useContent((content) => content.findText(id));
  const hasDraft = useOwnTexts(({ drafts }) => drafts.some((draft) => draft.id === id));
  const lastPractised = useLastPractised('textId', id);
  const sentenceCount = savedText?.paragraphs.flatMap(({ sentences }) => sentences).length;

  return (
    <ListRow
      title={resolveTitle(text) || 'Untitled'}
      detail={joinDetails([
        sentenceCount !== undefined && formatCount(sentenceCount, 'sentence'),
        hasDraft && (savedText ? 'unsaved changes' : 'Unsaved draft'),
        lastPractised,
      ])}
      leading={
        <IconDisc
          name={savedText ? 'create' : 'create-outline'}
          tone={savedText ? 'accent' : 'soft'}
        />
      }
      trailing={<Icon name="chevron-forward" tone="faint" size={18} />}
      onPress={() =>
        savedText
          ? navigation.navigate('OwnText', { id })
          : navigation.navigate('TextEditor', { id })
      }
    />
  );
}
