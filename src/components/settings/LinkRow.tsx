import { Icon, type IconName, ListRow } from '@/components/ui';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  onPress(): void;
}

export function LinkRow({ icon, ...row }: Props) {
  return (
    <ListRow
      {...row}
      leading={<Icon name={icon} tone="soft" />}
      trailing={<Icon name="chevron-forward" tone="faint" size={18} />}
    />
  );
}
