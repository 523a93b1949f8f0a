import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, usePalette } from '@/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface Props extends Partial<Omit<ComponentProps<typeof AppPressable>, 'style'>> {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Smaller type and padding, for a list of options. */
  dense?: boolean;
}

/** A flat row over a hairline. It is a button where it has `onPress`. */
export function ListRow({
  title,
  detail,
  leading,
  trailing,
  dense,
  children,
  onPress,
  ...rest
}: Props) {
  const style = [styles.row, dense && styles.dense, { borderColor: usePalette().border }];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant={dense ? 'strong' : 'action'}>{title}</AppText>
        {detail && (
          <AppText variant="small" tone="soft">
            {detail}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <AppPressable
      aria-label={detail ? `${title}, ${detail}` : title}
      {...rest}
      onPress={onPress}
      style={style}
    >
      {content}
    </AppPressable>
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
  dense: { paddingVertical: GAP.small },
  text: { flex: 1, gap: GAP.hair },
});
