import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFrame } from '@/hooks/useFrame';
import { GAP, TARGET } from '@/theme';

import { RoundButton } from './RoundButton';
import { Row } from './Row';
import { AppText } from './AppText';

interface Props {
  /** A modal has none, and no Back button either. */
  title?: string;
  /** Trailing buttons. */
  children?: ReactNode;
}

export function TopBar({ title, children }: Props) {
  const navigation = useNavigation();
  const { isCompact, gutter } = useFrame();
  return (
    <Row
      gap={GAP.small}
      style={{ paddingHorizontal: gutter, paddingVertical: isCompact ? GAP.tight : GAP.medium }}
    >
      <Row style={styles.side}>
        {title && <RoundButton label="Back" icon="chevron-back" onPress={navigation.goBack} />}
      </Row>
      {title && (
        <AppText
          variant="action"
          role="heading"
          numberOfLines={2}
          centred
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <Row gap={GAP.small} style={[styles.side, styles.end]}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { flexGrow: 1, minWidth: TARGET },
  end: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, minWidth: 0 },
});
