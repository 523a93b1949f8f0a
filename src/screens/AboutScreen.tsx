import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { ToolIllustration } from '@/components/home/ToolIllustration';
import { TitleBlock } from '@/components/practice/TitleBlock';
import { GuideRow } from '@/components/settings/GuideRow';
import { PrivacyRows } from '@/components/settings/PrivacyRows';
import { ScreenContainer, Columns, GroupLabel, ScrollPage, TopBar } from '@/components/ui';
import { PLATFORM_LICENCES } from '@/content/platformLicences';
import { formatCount } from '@/lib/format';
import { GAP } from '@/theme';

function LicenceRow({ licence, text, packages }: (typeof PLATFORM_LICENCES)[number]) {
  const notices = packages.map(({ name, copyright }) => `${name}\n${copyright}`.trim());
  return (
    <GuideRow
      icon="document-text-outline"
      title={licence}
      detail={formatCount(packages.length, 'component')}
      guide={[
        { heading: 'Used by', text: notices.join('\n\n') },
        { heading: 'Terms', text },
      ]}
    />
  );
}

export function AboutScreen() {
  return (
    <ScreenContainer omitsBottomInset>
      <TopBar title="About" />
      <ScrollPage>
        <View style={styles.mark}>
          <ToolIllustration tool="daf" width={110} />
        </View>
        <TitleBlock
          eyebrow={`Version ${Constants.expoConfig?.version}`}
          title="Andante"
          titleScale={1.3}
          detail="Speech practice at your own pace."
        />
        <Columns>
          <>
            <GroupLabel>Privacy</GroupLabel>
            <PrivacyRows />
          </>
          <>
            <GroupLabel>Open-source licences</GroupLabel>
            {PLATFORM_LICENCES.map((entry) => (
              <LicenceRow key={entry.licence} {...entry} />
            ))}
          </>
        </Columns>
      </ScrollPage>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', paddingVertical: GAP.large },
});
