import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { CORNER, GAP, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';
import { useSurface } from './useSurface';
import { AppText } from './AppText';

export interface BannerText {
  icon: IconName;
  title: string;
  detail: string;
}

interface Props extends BannerText {
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function Banner({ icon, title, detail, tone = 'warning', action }: Props) {
  useAnnouncement(`${title}. ${detail}`);
  return (
    <View role="alert" style={[styles.banner, useSurface(tone), action && styles.withAction]}>
      <Icon name={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="strong" tone={tone}>
          {title}
        </AppText>
        <AppText variant="small" tone="soft">
          {detail}
        </AppText>
        {action && (
          <TextButton
            label={action.label}
            onPress={action.onPress}
            tone={tone}
            icon="chevron-forward"
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: GAP.medium,
    paddingVertical: GAP.medium,
    paddingHorizontal: GAP.large,
    borderRadius: CORNER.medium,
  },
  withAction: { paddingBottom: 0 },
  text: { flex: 1, alignItems: 'flex-start' },
});
