import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, usePalette } from '@/theme';

import { Tappable } from './Tappable';
import { Words } from './Words';

interface Props extends Partial<Omit<ComponentProps<typeof Tappable>, 'style'>> {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A flat row over a hairline. It is a button where it has `onPress`. */
export function ListRow({ title, detail, leading, trailing, children, onPress, ...rest }: Props) {
  const style = [styles.row, { borderColor: usePalette().edge }];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Words as="action">{title}</Words>
        {detail && (
          <Words as="small" tone="soft">
            {detail}
          </Words>
        )}
        {children}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tappable
      aria-label={detail ? `${title}, ${detail}` : title}
      {...rest}
      onPress={onPress}
      style={style}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.medium,
    paddingVertical: GAP.medium,
    borderBottomWidth: 1,
  },
  text: { flex: 1, gap: GAP.hair },
});
