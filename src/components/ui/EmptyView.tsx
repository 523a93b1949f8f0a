import { StyleSheet, View } from 'react-native';

import { useFrame } from '@/hooks/useFrame';
import { GAP } from '@/theme';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { PillButton } from './PillButton';
import { Row } from './Row';
import { AppText } from './AppText';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  action: { label: string; onPress(): void };
}

/** An empty or error state, with one action. */
export function EmptyView({ icon, title, detail, action }: Props) {
  const { isCompact } = useFrame();
  return (
    <View style={styles.message}>
      {!isCompact && <IconDisc name={icon} size={60} />}
      <AppText variant="subheading" role="heading" centred>
        {title}
      </AppText>
      {detail && (
        <AppText tone="soft" centred>
          {detail}
        </AppText>
      )}
      <Row style={styles.action}>
        <PillButton label={action.label} onPress={action.onPress} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.medium,
    maxWidth: 400,
    paddingVertical: GAP.wide,
    paddingHorizontal: GAP.page,
  },
  action: { minWidth: 220, marginTop: GAP.small },
});
