import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-theme';

import { Section, type SectionProps } from './section';
import { Separator } from './separator';

/** A grouped list: its children are rows on one card, with separators between them. */
export function ListGroup({ children, ...sectionProps }: SectionProps): ReactNode {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Section {...sectionProps}>
      <View style={[styles.group, { backgroundColor: colors.card, borderColor: colors.separator }]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator inset={SPACING.lg} />}
            {row}
          </Fragment>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
});
