import { Banner, type BannerText } from '@/components/ui';
import type { PurchaseOutcome } from '@/stores/purchases';

const BANNER_TEXTS: Partial<Record<PurchaseOutcome, BannerText>> = {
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
  // Offline, Google Play can answer from an empty cache, so this is no proof of no purchase.
  'not-found': {
    icon: 'search',
    title: 'Nothing to restore',
    detail: 'If you bought the unlock, check that you are online and using the same store account.',
  },
};

interface Props {
  outcome: PurchaseOutcome | null;
  onRetry?(): void;
}

export function PurchaseBanner({ outcome, onRetry }: Props) {
  const bannerText = outcome && BANNER_TEXTS[outcome];
  if (!bannerText) return null;
  return (
    <Banner
      {...bannerText}
      tone={outcome === 'unavailable' ? 'warning' : 'accent'}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}
