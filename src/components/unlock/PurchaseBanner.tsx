import { Banner, type BannerText } from '@/components/ui';
import type { PurchaseOutcome } from '@/stores/purchases';

const BANNERS: Partial<Record<PurchaseOutcome, BannerText>> = {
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
  outcome: PurchaseOutcome | null;
  onRetry?(): void;
}

export function PurchaseBanner({ outcome, onRetry }: Props) {
  const answer = outcome && BANNERS[outcome];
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
