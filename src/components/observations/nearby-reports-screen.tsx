import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { RequestFailureBanner } from '@/components/account/request-failure-banner';
import { ForecastUnavailable } from '@/components/forecast/forecast-unavailable';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { MessageCard } from '@/components/ui/message-card';
import { Screen, SheetHeader } from '@/components/ui/screen';
import { Spinner } from '@/components/ui/spinner';
import { describeDistance, OBSERVATION_RADIUS_KM } from '@/domain/observation';
import type { Place } from '@/domain/place';
import { useForecast } from '@/hooks/use-forecast';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { useSettings } from '@/hooks/use-settings';
import { fetchNearbyObservations } from '@/services/api/observation-api';
import { getNearbyObservationsKey } from '@/services/observation-queries';
import { showTab } from '@/utils/navigation';
import { formatQuantity } from '@/utils/units';

import { ObservationCard } from './observation-card';
import { ObservationList } from './observation-list';

const TITLE = 'Nearby reports';

function NearbyReportList({ place }: { place: Place }): ReactNode {
  const { api } = useServices();
  const { units } = useSettings();
  const { status } = useSession();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: getNearbyObservationsKey(place),
    queryFn: ({ signal }) => fetchNearbyObservations(api, place, signal),
  });
  const radius = formatQuantity('distance', OBSERVATION_RADIUS_KM, units);

  return (
    <ObservationList
      kind="sheet"
      data={data}
      renderItem={({ item }) => (
        <ObservationCard values={item} title={describeDistance(item, place, units)} />
      )}
      ListHeaderComponent={
        <>
          <SheetHeader title={TITLE} subtitle={`${place.name} · ${radius} · last 6 hours`} />
          {error && !isFetching && (
            <RequestFailureBanner
              error={error}
              consequence="Couldn’t load the reports."
              onRetry={() => void refetch()}
            />
          )}
          {isFetching && (!data || error) && <Spinner caption="Loading reports…" />}
        </>
      }
      ListEmptyComponent={
        data && !error ? (
          <MessageCard
            icon="observers"
            title="No reports nearby"
            message="Nobody has reported these roads in the last 6 hours. They may still be slippery."
          >
            <Button variant="primary" label="Report the road" onPress={() => showTab('/observe')} />
          </MessageCard>
        ) : undefined
      }
      ListFooterComponent={
        data && status === 'signedIn' ? (
          <AppText variant="caption" color="secondaryText">
            Your own reports adjust your forecast for 48 hours. Older ones are in My observations.
          </AppText>
        ) : undefined
      }
    />
  );
}

export function NearbyReportsScreen(): ReactNode {
  const { place } = useForecast();
  if (place) return <NearbyReportList place={place} />;
  return (
    <Screen kind="sheet">
      <SheetHeader title={TITLE} />
      <ForecastUnavailable />
    </Screen>
  );
}
