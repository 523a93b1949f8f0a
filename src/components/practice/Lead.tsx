import { StyleSheet, View } from 'react-native';

import { Words } from '@/components/ui';
import { useFrame } from '@/hooks/useFrame';
import { GAP } from '@/theme';

interface Props {
  eyebrow?: string;
  title: string;
  detail: string;
  titleScale?: number;
}

/** A centred heading between a small label and a line of explanation. */
export function Lead({ eyebrow, title, detail, titleScale = 1 }: Props) {
  const { isCompact } = useFrame();
  return (
    <View style={styles.lead}>
      {eyebrow && (
        <Words as="caps" tone="accent" centred>
          {eyebrow}
        </Words>
      )}
      <Words as="heading" role="heading" scale={titleScale * (isCompact ? 0.85 : 1)} centred>
        {title}
      </Words>
      <Words as={isCompact ? 'small' : 'body'} tone="soft" centred>
        {detail}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  lead: { gap: GAP.small, paddingVertical: GAP.small },
});
