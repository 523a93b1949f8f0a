import { Banner, type BannerText } from '@/components/ui';
import type { StoreOutcome } from '@/stores/purchases';

const ANSWERS: Partial<Record<StoreOutcome, BannerText>> = {
  pending: {
    icon: 'time',
    title: 'Waiting for approval',
    detail: 'Everything unlocks as soon as the purchase goes through.',
  },
  unavailable: {
    icon: 'cloud-offline',
    title: 'Store not reachable, try later',
    detail: 'What you already have keeps working.',
  },
  'nothing-owned': {
    icon: 'search',
    title: 'Nothing to restore',
    detail: 'This store account has not bought the unlock.',
  },
};

interface Props {
  outcome: StoreOutcome | null;
  onRetry?(): void;
}

export function StoreAnswer({ outcome, onRetry }: Props) {
  const answer = outcome && ANSWERS[outcome];
  return (
    answer && (
      <Banner
        {...answer}
        tone={outcome === 'unavailable' ? 'warning' : 'accent'}
        action={onRetry && { label: 'Retry', onPress: onRetry }}
      />
    )
  );
}
