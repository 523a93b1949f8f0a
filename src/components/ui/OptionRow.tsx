import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  detail?: string;
  selected: boolean;
  onPress(): void;
}

/** One of several mutually exclusive choices, with room for a description. */
export function OptionRow({ selected, ...row }: Props) {
  return (
    <ListRow
      {...row}
      dense
      aria-label={row.detail ? `${row.title}. ${row.detail}` : row.title}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      leading={
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          tone={selected ? 'accent' : 'faint'}
        />
      }
    />
  );
}
