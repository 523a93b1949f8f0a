import { StyleSheet, View } from 'react-native';

import { TOOLS } from '@/components/practice/tools';
import { AppPressable, AppText, IconDisc, useSurface } from '@/components/ui';
import { PACED_SETS } from '@/content/catalogue';
import { useRepeatSession } from '@/hooks/log/useRepeatSession';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useLog } from '@/hooks/useStores';
import { joinDetails } from '@/lib/format';
import { formatSessionSettings, getContentTitle } from '@/lib/log/formatSession';
import { FIRST_USE_SETTINGS } from '@/lib/log/repeatSettings';
import type { Tool } from '@/lib/schemas';
import { CORNER, GAP, TARGET } from '@/theme';

interface ShortcutProps {
  eyebrow: string;
  tool: Tool;
  title: string;
  detail: string;
  onPress(): void;
}

function Shortcut({ eyebrow, tool, title, detail, onPress }: ShortcutProps) {
  return (
    <AppPressable
      aria-label={`${eyebrow}. ${joinDetails([title, detail])}`}
      onPress={onPress}
      style={[styles.row, useSurface()]}
    >
      <View style={styles.text}>
        <AppText variant="caps" tone={tool}>
          {eyebrow}
        </AppText>
        <AppText variant="action" numberOfLines={3}>
          {title}
          {detail !== '' && <AppText variant="small" tone="soft">{` · ${detail}`}</AppText>}
        </AppText>
      </View>
      <IconDisc name="arrow-forward" tone={tool} size={TARGET} />
    </AppPressable>
  );
}

/** Reopens the last practice or, with an empty log, a gentle first one. */
export function ContinueRow() {
  const navigation = useRootNavigation();
  const repeatSession = useRepeatSession();
  const surface = useSurface();
  const isLoaded = useLog((log) => log.isLoaded);
  const lastSession = useLog(({ sessions }) => sessions[0]);

  if (lastSession) {
    return (
      <Shortcut
        eyebrow="Continue"
        tool={lastSession.tool}
        title={getContentTitle(lastSession) ?? TOOLS[lastSession.tool].name}
        detail={formatSessionSettings(lastSession)}
        onPress={() => repeatSession(lastSession)}
      />
    );
  }
  if (!isLoaded) return <View style={[styles.row, surface]} />;
  return (
    <Shortcut
      eyebrow="Start here"
      tool="paced"
      title={PACED_SETS[0].title}
      detail={`${FIRST_USE_SETTINGS.pacedRateSpm} SPM`}
      onPress={() => navigation.navigate('Paced', { isFirstUse: true })}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.medium,
    minHeight: 72,
    paddingVertical: GAP.small,
    paddingLeft: GAP.large,
    paddingRight: GAP.medium,
    borderRadius: CORNER.large,
  },
  text: { flex: 1, gap: GAP.hair },
});
