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
}

/** A flat row over a hairline. It is a button where it has `onPress`. */
export function ListRow({ title, detail, leading, trailing, children, onPress, ...rest }: Props) {
  const style = [styles.row, { borderColor: usePalette().border }];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="action">{title}</AppText>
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
  text: { flex: 1, gap: GAP.hair },
});
