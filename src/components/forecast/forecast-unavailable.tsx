import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { MessageCard } from '@/components/ui/message-card';
import { useForecast } from '@/hooks/use-forecast';
import { useServices, useStore } from '@/hooks/use-services';
import { describeError } from '@/services/api/api-error';
import { showTab } from '@/utils/navigation';

import { PendingCard } from './pending-card';

function SearchButton({ isPrimary = false }: { isPrimary?: boolean }): ReactNode {
  return (
    <Button
      variant={isPrimary ? 'primary' : 'secondary'}
      icon="search"
      label="Search for a place"
      onPress={() => showTab('/places')}
    />
  );
}

/** Stands in for a screen's content while useForecast has no run, and says why. */
export function ForecastUnavailable(): ReactNode {
  const { place, isExpired, isFetching, error, refreshForecast } = useForecast();
  const { status } = useStore(useServices().location);

  if (!place && status === 'locating') {
    return (
      <PendingCard caption="Finding your position…">
        <SearchButton />
      </PendingCard>
    );
  }
  if (!place) {
    return (
      <MessageCard
        icon="pin"
        title="Choose a place"
        message="Search for a town or pick a spot on the map to see its roads."
      >
        <SearchButton isPrimary />
      </MessageCard>
    );
  }
  if (isFetching || !(isExpired || error)) {
    return <PendingCard caption="Loading the forecast…" />;
  }
  return (
    <MessageCard
      icon={isExpired ? 'clock' : 'error'}
      title={isExpired ? 'This forecast has expired' : 'Couldn’t load the forecast'}
      message={
        isExpired
          ? `The saved forecast for ${place.name} has run out, so the road’s state is unknown. Connect to get a new one.`
          : `${describeError(error)} The road’s state at ${place.name} is unknown.`
      }
    >
      <Button
        variant="primary"
        icon="refresh"
        label="Retry"
        onPress={() => void refreshForecast()}
      />
      <SearchButton />
    </MessageCard>
  );
}
