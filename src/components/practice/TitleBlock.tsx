import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { useFrame } from '@/hooks/useFrame';
import { GAP } from '@/theme';

interface Props {
  eyebrow?: string;
  title: string;
  detail: string;
  titleScale?: number;
}

/** A centred heading between a small label and a line of explanation. */
export function TitleBlock({ eyebrow, title, detail, titleScale = 1 }: Props) {
  const { isCompact } = useFrame();
  return (
    <View style={styles.lead}>
      {eyebrow && (
        <AppText variant="caps" tone="accent" centred>
          {eyebrow}
        </AppText>
      )}
      <AppText variant="heading" role="heading" scale={titleScale * (isCompact ? 0.85 : 1)} centred>
        {title}
      </AppText>
      <AppText variant={isCompact ? 'small' : 'body'} tone="soft" centred>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  lead: { gap: GAP.small, paddingVertical: GAP.small },
});
