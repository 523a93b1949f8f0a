import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { CORNER, GAP, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';
import { useSurface } from './useSurface';

export interface BannerText {
  icon: IconName;
  title: string;
  detail: string;
}

export interface BannerActions {
  action?: { label: string; onPress(): void };
  secondaryAction?: { label: string; onPress(): void };
}

interface Props extends BannerText, BannerActions {
  tone?: Tone;
}

export function Banner({ icon, title, detail, tone = 'warning', action, secondaryAction }: Props) {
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
        <View style={styles.actions}>
          {action && <TextButton {...action} tone={tone} icon="chevron-forward" />}
          {secondaryAction && (
            <TextButton {...secondaryAction} tone={tone} icon="chevron-forward" />
          )}
        </View>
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
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.page },
});
