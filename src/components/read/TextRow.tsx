import { AppText, IconDisc, type IconName } from '@/components/ui';
import { ContentRow } from '@/components/unlock/ContentRow';
import { formatLevelAndTopic } from '@/content/catalogue';
import { useLastPractised } from '@/hooks/log/useLastPractised';
import { useSetting } from '@/hooks/useStores';
import { formatExcerpt, formatReadingTime } from '@/lib/texts';
import type { BundledText, TextTopic } from '@/types/content';

const ICONS: Record<TextTopic, IconName> = {
  everyday: 'cafe',
  phone: 'call',
  work: 'briefcase',
  story: 'book',
};

export function TextRow({ text }: { text: BundledText }) {
  const [wpm] = useSetting('readWpm');
  const details = `${formatLevelAndTopic(text)} · ${formatReadingTime(text, wpm)}`;
  return (
    <ContentRow
      content={text}
      destination={['Reader', { id: text.id }]}
      title={text.title}
      spokenDetail={details}
      lastPractised={useLastPractised('textId', text.id)}
      leading={<IconDisc name={ICONS[text.topic]} />}
    >
      <AppText variant="small" tone="soft" numberOfLines={1}>
        {formatExcerpt(text)}
      </AppText>
      <AppText variant="smallStrong" tone="accent">
        {details}
      </AppText>
    </ContentRow>
  );
}
