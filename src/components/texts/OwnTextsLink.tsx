import { Icon, IconDisc, ListRow } from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function OwnTextsLink() {
  const navigation = useRootNavigation();
  return (
    <ListRow
      title="My texts"
      detail="Your own name, calls and hard words"
      leading={<IconDisc name="create" />}
      trailing={<Icon name="chevron-forward" tone="faint" size={18} />}
      onPress={() => navigation.navigate('OwnTextList', undefined, { pop: true })}
    />
  );
}
