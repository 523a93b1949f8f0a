import { ScrollView, StyleSheet, View } from 'react-native';

import { StorageWarnings } from '@/components/app/StorageWarnings';
import { VibrationSwitch } from '@/components/paced/VibrationSwitch';
import { CalibrationRow } from '@/components/settings/CalibrationRow';
import { GuideRow } from '@/components/settings/GuideRow';
import { LinkRow } from '@/components/settings/LinkRow';
import { MinimumLength } from '@/components/settings/MinimumLength';
import { PurchaseRows } from '@/components/settings/PurchaseRows';
import {
  ScreenContainer,
  Columns,
  GroupLabel,
  LargeTitle,
  Row,
  usePagePadding,
} from '@/components/ui';
import { BACKUP_GUIDE, DISCLAIMER_GUIDE, SUPPORT_GUIDE } from '@/content/settingsGuides';
import { useScrollIntoView } from '@/hooks/unlock/useScrollIntoView';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { GAP } from '@/theme';

export function SettingsScreen() {
  const navigation = useRootNavigation();
  const pagePadding = usePagePadding();
  const { scrollViewRef, contentRef, scrollIntoView } = useScrollIntoView();
  return (
    <ScreenContainer omitsBottomInset>
      <ScrollView ref={scrollViewRef}>
        <View ref={contentRef} style={pagePadding}>
          <View style={styles.heading}>
            <LargeTitle title="Settings" />
            <StorageWarnings />
          </View>
          <Columns>
            <>
              <GroupLabel>Practice</GroupLabel>
              <CalibrationRow />
              <MinimumLength />
              <Row style={styles.switch}>
                <VibrationSwitch />
              </Row>
            </>
            <>
              <GroupLabel>Purchase</GroupLabel>
              <PurchaseRows scrollIntoView={scrollIntoView} />
              <GroupLabel>Good to know</GroupLabel>
              <GuideRow
                icon="people-outline"
                title="Finding support"
                detail="Groups and therapists"
                guide={SUPPORT_GUIDE}
              />
              <GuideRow
                icon="cloud-outline"
                title="Backup"
                detail="What comes back on a new device"
                guide={BACKUP_GUIDE}
              />
              <GuideRow
                icon="medkit-outline"
                title="Disclaimer"
                detail="Not a medical device"
                guide={DISCLAIMER_GUIDE}
              />
              <LinkRow
                icon="information-circle-outline"
                title="About"
                detail="Version, privacy and licences"
                onPress={() => navigation.navigate('About')}
              />
            </>
          </Columns>
        </View>
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  heading: { gap: GAP.large },
  switch: { paddingTop: GAP.small },
});
