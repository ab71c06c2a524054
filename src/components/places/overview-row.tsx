import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { ConditionStrip } from '@/components/ui/condition-strip';
import { Separator } from '@/components/ui/separator';
import { Skeleton } from '@/components/ui/skeleton';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { ForecastRun } from '@/domain/forecast';
import { getSlotConditions } from '@/domain/overview-axis';
import type { Place } from '@/domain/place';
import { useNow } from '@/hooks/use-now';
import { useOpenPlace } from '@/hooks/use-open-place';

import { CardSegment } from './card-segment';
import { RenameForm } from './rename-form';
import { MissingRunSummary, RunSummary } from './row-summary';
import { SharePlaceButton } from './share-place-button';
import type { OverviewEntry } from './use-overview-entries';

interface RowActionsProps {
  place: Place;
  run: ForecastRun | null;
  onDelete: (placeId: string) => void;
  onClose: () => void;
}

function RowActions({ place, run, onDelete, onClose }: RowActionsProps): ReactNode {
  const [isRenaming, setIsRenaming] = useState(false);
  if (isRenaming) return <RenameForm place={place} onClose={onClose} />;
  return (
    <>
      {!place.isCurrent && (
        <Button
          icon="edit"
          label="Rename"
          style={styles.action}
          onPress={() => setIsRenaming(true)}
        />
      )}
      {run && <SharePlaceButton place={place} run={run} label="Share" style={styles.action} />}
      {!place.isCurrent && (
        <Button
          variant="destructive"
          icon="delete"
          label="Delete"
          style={styles.action}
          onPress={() => onDelete(place.id)}
        />
      )}
    </>
  );
}

interface OverviewRowProps extends OverviewEntry, Pick<RowActionsProps, 'onDelete'> {
  axisStartMs: number;
}

/** Memoized, because the list renders again for every run that arrives. */
export const OverviewRow = memo(function OverviewRow({
  place,
  run,
  isLoading,
  error,
  axisStartMs,
  onDelete,
}: OverviewRowProps): ReactNode {
  const nowMs = useNow();
  const openPlace = useOpenPlace();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasActions = !place.isCurrent || run !== null;
  const toggleActions = (): void => setIsExpanded(hasActions && !isExpanded);

  return (
    <CardSegment testID="overview-row">
      <Separator />
      <Touchable
        accessibilityHint="Opens the forecast"
        style={styles.summary}
        onPress={() => openPlace(place)}
        onLongPress={toggleActions}
      >
        {run ? (
          <RunSummary place={place} run={run} hasFailed={error !== null} />
        ) : (
          <MissingRunSummary place={place} isLoading={isLoading} />
        )}
        <View style={styles.strip}>
          {isLoading ? (
            <Skeleton height={9} />
          ) : (
            <ConditionStrip conditions={getSlotConditions(run, axisStartMs, nowMs)} />
          )}
        </View>
      </Touchable>
      {hasActions && (
        <IconButton
          icon={isExpanded ? 'chevronUp' : 'more'}
          label={`Actions for ${place.isCurrent ? 'the current position' : place.name}`}
          aria-expanded={isExpanded}
          isOutlined={false}
          style={styles.actionsButton}
          onPress={toggleActions}
        />
      )}
      {isExpanded && (
        <View style={styles.actions}>
          <RowActions place={place} run={run} onDelete={onDelete} onClose={toggleActions} />
        </View>
      )}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  summary: { gap: SPACING.xxs, padding: SPACING.md, paddingTop: 10 },
  strip: { marginTop: SPACING.xs },
  actionsButton: { position: 'absolute', right: 0, top: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    padding: SPACING.md,
    paddingTop: SPACING.xxs,
  },
  action: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
