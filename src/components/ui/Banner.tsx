import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { CORNER, GAP, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';
import { useSurface } from './useSurface';
import { Words } from './Words';

export interface BannerText {
  icon: IconName;
  title: string;
  detail: string;
}

interface Props extends BannerText {
  tone?: Tone;
  action?: { label: string; run(): void };
}

export function Banner({ icon, title, detail, tone = 'warning', action }: Props) {
  useAnnouncement(`${title}. ${detail}`);
  return (
    <View role="alert" style={[styles.banner, useSurface(tone), action && styles.withAction]}>
      <Icon name={icon} tone={tone} />
      <View style={styles.text}>
        <Words as="strong" tone={tone}>
          {title}
        </Words>
        <Words as="small" tone="soft">
          {detail}
        </Words>
        {action && (
          <TextButton
            label={action.label}
            onPress={action.run}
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
