import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { ScreenFrame } from '@/components/ui/screen';
import { GUTTER, MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { formatPosition } from '@/domain/position';
import { useForecast } from '@/hooks/use-forecast';
import { useScreenInsets, useScreenScrollProps, type ScreenKind } from '@/hooks/use-screen-layout';
import { useColors, useIsLargeText } from '@/hooks/use-theme';

import { openPositionPicker } from './observation-position-screen';
import { OptionalFields } from './optional-fields';
import { SurfaceTiles } from './surface-tiles';
import { TimeRow } from './time-row';
import type { ObservationControl } from './use-observation-form';

interface ObservationFormProps {
  kind: ScreenKind;
  control: ObservationControl;
  /** The title and notices above the tiles. */
  header?: ReactNode;
  /** Links below the fields. */
  footer?: ReactNode;
  submitLabel: string;
  isSending: boolean;
  onSubmit: () => void;
}

/** The fields of a new or edited observation, above a submit button that never scrolls away. */
export function ObservationForm({
  kind,
  control,
  header,
  footer,
  submitLabel,
  isSending,
  onSubmit,
}: ObservationFormProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const insets = useScreenInsets(kind);
  const scrollProps = useScreenScrollProps(kind);
  const { place } = useForecast();
  const { errors, submitCount } = useFormState({ control });
  const { value: surfaceState, onChange: setSurfaceState } = useController({
    control,
    name: 'surfaceState',
  }).field;
  const { value: chosenPosition, onChange: setPosition } = useController({
    control,
    name: 'position',
  }).field;
  const position = chosenPosition ?? place;

  // An invalid text field scrolls into view by taking focus. Every other message is at the top.
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasTopError = Boolean(
    errors.root ?? errors.surfaceState ?? errors.position ?? errors.observedAt,
  );
  useEffect(() => {
    if (hasTopError || isSending) scrollRef.current?.scrollTo({ y: 0 });
  }, [hasTopError, isSending, submitCount]);

  const sharingNote = (
    <AppText variant="caption" color="secondaryText" style={styles.sharingNote}>
      Others nearby see the report, not who sent it.
    </AppText>
  );

  return (
    <ScreenFrame kind={kind}>
      <ScrollView
        ref={scrollRef}
        {...scrollProps}
        style={isSending && styles.locked}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
      >
        {header}
        {errors.root?.message ? (
          <Banner tone="error" icon="error" message={errors.root.message} />
        ) : null}
        <SurfaceTiles value={surfaceState} onChange={setSurfaceState} />
        <FieldError message={errors.surfaceState?.message} />
        <FieldError message={errors.position && `Position: ${errors.position.message ?? ''}`} />
        <FieldError message={errors.observedAt && `Time: ${errors.observedAt.message ?? ''}`} />
        <ListGroup>
          <ListRow
            icon="pin"
            title={position?.name ?? 'Choose a position'}
            subtitle={position ? formatPosition(position) : undefined}
            aria-label={`Position: ${position?.name ?? 'not chosen'}`}
            onPress={() => openPositionPicker(setPosition)}
          />
          <TimeRow control={control} position={position} />
        </ListGroup>
        <OptionalFields control={control} />
        {isLargeText && sharingNote}
        {footer}
      </ScrollView>
      <View
        style={[
          styles.submitBar,
          { borderColor: colors.separator, paddingBottom: insets.bottom + SPACING.sm },
        ]}
      >
        {!isLargeText && sharingNote}
        <Button
          variant="primary"
          icon="send"
          label={isSending ? 'Sending…' : submitLabel}
          isBusy={isSending}
          style={styles.submit}
          onPress={onSubmit}
        />
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  locked: { opacity: 0.6, pointerEvents: 'none' },
  content: { gap: SPACING.md, paddingBottom: SPACING.lg },
  submitBar: {
    alignItems: 'center',
    borderTopWidth: 1,
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingTop: 6,
  },
  sharingNote: { textAlign: 'center' },
  submit: { maxWidth: MAX_CONTENT_WIDTH - 2 * GUTTER, minHeight: 56, width: '100%' },
});
