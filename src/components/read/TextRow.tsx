import { IconDisc, type IconName, AppText } from '@/components/ui';
import { ContentRow } from '@/components/unlock/ContentRow';
import { levelAndTopic } from '@/content/catalogue';
import { useSetting } from '@/hooks/useStores';
import { openingWords, readingTime } from '@/lib/texts';
import type { ReadingText, TextTopic } from '@/types/content';

const ICONS: Record<TextTopic, IconName> = {
  everyday: 'cafe',
  phone: 'call',
  work: 'briefcase',
  story: 'book',
};

export function TextRow({ text }: { text: ReadingText }) {
  const [wpm] = useSetting('readWpm');
  const facts = `${levelAndTopic(text)} · ${readingTime(text, wpm)}`;
  return (
    <ContentRow
      kind="text"
      item={text}
      title={text.title}
      spokenDetail={facts}
      leading={<IconDisc name={ICONS[text.topic]} />}
    >
      <AppText variant="small" tone="soft" numberOfLines={1}>
        {openingWords(text)}
      </AppText>
      <AppText variant="smallStrong" tone="accent">
        {facts}
      </AppText>
    </ContentRow>
  );
}
