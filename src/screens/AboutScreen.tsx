import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { ToolIllustration } from '@/components/home/ToolIllustration';
import { TitleBlock } from '@/components/practice/TitleBlock';
import { GuideRow } from '@/components/settings/GuideRow';
import {
  ScreenContainer,
  Columns,
  GroupLabel,
  Passages,
  ScrollPage,
  TopBar,
} from '@/components/ui';
import { PRIVACY_GUIDE } from '@/content/guides';
import licences from '@/content/licences.json';
import { formatCount } from '@/lib/format';
import { GAP } from '@/theme';

function LicenceRow({ licence, text, packages }: (typeof licences)[number]) {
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
    <ScreenContainer bottomless>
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
          <View style={styles.privacy}>
            <GroupLabel>Privacy</GroupLabel>
            <Passages guide={PRIVACY_GUIDE} />
          </View>
          <>
            <GroupLabel>Open-source licences</GroupLabel>
            {licences.map((entry) => (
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
  privacy: { gap: GAP.small },
});
