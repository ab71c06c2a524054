import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import type { ForecastRun } from '@/domain/forecast';
import type { Place } from '@/domain/place';
import { createPlaceText } from '@/domain/share-text';

import { useShareText } from './use-share-text';

interface SharePlaceButtonProps extends Partial<
  Pick<ComponentProps<typeof Button>, 'label' | 'style'>
> {
  place: Place;
  run: ForecastRun;
}

export function SharePlaceButton({
  place,
  run,
  label = 'Share this forecast',
  style,
}: SharePlaceButtonProps): ReactNode {
  const shareText = useShareText();
  return (
    <Button
      icon="share"
      label={label}
      style={style}
      onPress={() => shareText((context) => createPlaceText(place, run, context))}
    />
  );
}
