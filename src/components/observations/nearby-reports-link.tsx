import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';

export function NearbyReportsLink(): ReactNode {
  return (
    <ListGroup>
      <ListRow
        icon="observers"
        title="Nearby reports"
        subtitle="What others have seen"
        onPress={() => router.push('/nearby-reports')}
      />
    </ListGroup>
  );
}
