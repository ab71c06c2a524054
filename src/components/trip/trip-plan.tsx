import { least } from 'd3-array';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SourceCredit } from '@/components/forecast/source-credit';
import { UntreatedRoadNote } from '@/components/forecast/untreated-road-note';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import { getDepartureMs } from '@/domain/trip';
import { findSafestDeparture, rateDeparture, rateHourlyDepartures } from '@/domain/trip-rating';
import { useNow } from '@/hooks/use-now';
import { useStore } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import type { TripStore } from '@/services/trip-store';

import { DepartureControl } from './departure-control';
import { DepartureStrip } from './departure-strip';
import { SafestDepartureRow } from './safest-departure-row';
import { StopSection } from './stop-section';
import { StripLegend } from './strip-legend';
import { TripBanner } from './trip-banner';
import type { TripForecast } from './use-trip-forecast';
import { VerdictCard } from './verdict-card';

/** A trip with at least two stops: the verdict, the departure and the timeline. */
export function TripPlan({
  store,
  route,
  stops,
  refreshForecasts,
}: TripForecast & { store: TripStore }): ReactNode {
  const trip = useStore(store);
  const nowMs = useNow();
  const { thresholds } = useSettings();
  const departure = rateDeparture(stops, getDepartureMs(trip, nowMs), thresholds);
  const hourlyDepartures = rateHourlyDepartures(stops, nowMs, thresholds);
  const safestDeparture = findSafestDeparture(hourlyDepartures);
  const originRun = stops[0]?.run ?? null;
  const oldestRun = least(
    stops.flatMap(({ run }) => run ?? []),
    (run) => Date.parse(run.fetchedAt),
  );

  function selectDeparture(timeMs: number): void {
    const departureMs = timeMs > nowMs ? timeMs : null;
    if (departureMs === store.getState().departureMs) return;
    void selectionAsync();
    store.updateTrip((state) => ({ ...state, departureMs }));
  }

  return (
    <>
      <TripBanner stops={stops} oldestRun={oldestRun} onRetry={refreshForecasts} />
      <VerdictCard departure={departure} sourceRun={oldestRun}>
        <SafestDepartureRow
          safestDeparture={safestDeparture}
          departureMs={departure.timeMs}
          onSelect={selectDeparture}
        />
      </VerdictCard>
      <Card style={styles.departureCard}>
        <DepartureControl
          originRun={originRun}
          departureMs={departure.timeMs}
          onSelect={selectDeparture}
        />
        <DepartureStrip
          originRun={originRun}
          departures={hourlyDepartures}
          selectedDeparture={departure}
          safestDeparture={safestDeparture}
          onSelect={selectDeparture}
        />
        <StripLegend departures={hourlyDepartures} />
      </Card>
      <StopSection store={store} route={route} departure={departure} />
      <UntreatedRoadNote />
      {oldestRun && <SourceCredit run={oldestRun} />}
    </>
  );
}

const styles = StyleSheet.create({
  departureCard: { gap: SPACING.sm, padding: SPACING.md },
});
