import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { Motif } from '@/components/home/Motif';
import { Lead } from '@/components/practice/Lead';
import { GuideRow } from '@/components/settings/GuideRow';
import { Canvas, Columns, GroupLabel, Passages, ScrollPage, TopBar } from '@/components/ui';
import { PRIVACY_GUIDE } from '@/content/guides';
import licences from '@/content/licences.json';
import { counted } from '@/lib/wording';
import { GAP } from '@/theme';

function LicenceRow({ licence, text, packages }: (typeof licences)[number]) {
  const notices = packages.map(({ name, copyright }) => `${name}\n${copyright}`.trim());
  return (
    <GuideRow
      icon="document-text-outline"
      title={licence}
      detail={counted(packages.length, 'component')}
      guide={[
        { heading: 'Used by', text: notices.join('\n\n') },
        { heading: 'Terms', text },
      ]}
    />
  );
}

export function AboutScreen() {
  return (
    <Canvas bottomless>
      <TopBar title="About" />
      <ScrollPage>
        <View style={styles.mark}>
          <Motif tool="daf" width={110} />
        </View>
        <Lead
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
    </Canvas>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', paddingVertical: GAP.large },
  privacy: { gap: GAP.small },
});
