import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { useFrame } from '@/hooks/useFrame';
import { GAP } from '@/theme';

interface Props {
  eyebrow?: string;
  title: string;
  /** Replaces `title` for a screen reader. */
  spokenTitle?: string;
  detail: string;
  titleScale?: number;
}

/** A centred heading between a small label and a line of explanation. */
export function TitleBlock({ eyebrow, title, spokenTitle, detail, titleScale = 1 }: Props) {
  const { isCompact, textScale } = useFrame();
  return (
    <View style={styles.block}>
      {eyebrow && (
        <AppText variant="caps" tone="accent" centred>
          {eyebrow}
        </AppText>
      )}
      <AppText
        variant="heading"
        role="heading"
        aria-label={spokenTitle}
        scale={titleScale * textScale}
        centred
      >
        {title}
      </AppText>
      <AppText variant={isCompact ? 'small' : 'body'} tone="soft" centred>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: GAP.small, paddingVertical: GAP.small },
});
