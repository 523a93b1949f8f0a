import Constants from 'expo-constants';
import { Linking } from 'react-native';

import { PRIVACY_POLICY } from '@/content/privacyPolicy';
import { useStores } from '@/hooks/useStores';

import { GuideRow } from './GuideRow';
import { LinkRow } from './LinkRow';

export function PrivacyRows() {
  const { toasts } = useStores();
  const policyUrl: string | undefined = Constants.expoConfig?.extra?.privacyPolicyUrl;

  function openUrl(url: string) {
    Linking.openURL(url).catch(() =>
      toasts.show({ kind: 'problem', text: 'The page could not be opened' }),
    );
  }

  return (
    <>
      <GuideRow
        icon="shield-checkmark-outline"
        title="Privacy policy"
        detail="Your voice is never recorded"
        guide={PRIVACY_POLICY}
      />
      {policyUrl ? (
        <LinkRow
          icon="open-outline"
          title="Read the policy online"
          detail={policyUrl}
          onPress={() => openUrl(policyUrl)}
        />
      ) : null}
    </>
  );
}
