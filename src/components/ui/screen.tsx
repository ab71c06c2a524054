import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useScreenInsets, useScreenScrollProps, type ScreenKind } from '@/hooks/use-screen-layout';
import { useColors } from '@/hooks/use-theme';
import { closeScreen } from '@/utils/navigation';

import { AppText } from './app-text';
import { IconButton } from './button';
import { KeyboardAvoider } from './keyboard-avoider';

/** The page color, top inset and keyboard handling. A list inside it takes useScreenScrollProps. */
export function ScreenFrame({
  kind,
  children,
}: PropsWithChildren<{ kind: ScreenKind }>): ReactNode {
  const colors = useColors();
  const insets = useScreenInsets(kind);
  const content = <KeyboardAvoider>{children}</KeyboardAvoider>;
  // On iOS, react-native-screens subtracts the height of the native view that precedes a sheet's
  // scroll view, as if it were a header. A full-size background view would leave a height of 0.
  if (kind === 'sheet') return content;
  return (
    // Flattening would make the scroll view a sibling, which a tab's scroll to top does not find.
    <View
      collapsable={false}
      style={[styles.frame, { backgroundColor: colors.page, paddingTop: insets.top }]}
    >
      {content}
    </View>
  );
}

/** A scrolling screen whose children are spaced in one column. */
export function Screen({ kind, ...props }: ScrollViewProps & { kind: ScreenKind }): ReactNode {
  const scrollProps = useScreenScrollProps(kind);
  return (
    <ScreenFrame kind={kind}>
      <ScrollView
        {...scrollProps}
        {...props}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.column]}
      />
    </ScreenFrame>
  );
}

/** The large title of a tab. Its children are buttons at the end of the row. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={[styles.header, styles.wrapping]}>
      <AppText role="heading" variant="pageTitle" style={styles.tabTitle}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function SheetHeader({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.frame}>
        <AppText role="heading" variant="sheetTitle">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <IconButton icon="close" label="Close" onPress={closeScreen} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  column: { gap: SPACING.lg },
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  tabTitle: { flexGrow: 1 },
});
