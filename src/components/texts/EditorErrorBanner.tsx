import { Banner } from '@/components/ui';
import type { EditorError } from '@/hooks/texts/useTextEditor';
import {
  canStoreDraft,
  MAX_BODY_LENGTH,
  MAX_TEXT_COUNT,
  MAX_TITLE_LENGTH,
  type TextFields,
} from '@/lib/ownTexts';

const MESSAGES: Record<EditorError, { title: string; detail: string }> = {
  noWords: { title: 'There are no words to practise', detail: 'Type or paste at least one word.' },
  titleTooLong: {
    title: 'The title is too long',
    detail: `Shorten it to ${MAX_TITLE_LENGTH} characters.`,
  },
  bodyTooLong: {
    title: 'The text is too long',
    detail: `Shorten it to ${MAX_BODY_LENGTH.toLocaleString('en-GB')} characters. Nothing has been cut.`,
  },
  tooManyTexts: {
    title: `You already have ${MAX_TEXT_COUNT} texts`,
    detail: 'Delete one to make room. What you type here is kept as a draft.',
  },
  writeFailed: {
    title: 'The text could not be stored',
    detail: 'The device may be full. Free some space, then press Save again.',
  },
};

export function EditorErrorBanner({ error, fields }: { error: EditorError; fields: TextFields }) {
  const { title, detail } = MESSAGES[error];
  const draftWarning = canStoreDraft(fields)
    ? ''
    : ' At this length it is kept only while Andante is open.';
  return <Banner icon="alert-circle" title={title} detail={detail + draftWarning} />;
}
