import { setAppState } from '@test/fake-device';
import { BLACK_ICE_STEP, createRun, createStep, UNKNOWN_STEP } from '@test/fixtures';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { ForecastStep } from '@/domain/forecast';

import { RoadScene } from './road-scene';
import { RoadThumbnail } from './road-thumbnail';

const RUN = createRun();
const onRender = jest.fn();
// Reanimated declares the result of its Jest helper as void.
const getDriftStyle = getAnimatedStyle as unknown as (element: unknown) => {
  transform: [{ translateX: number }];
};

function createElement(overrides: Partial<ForecastStep>, isActive = true) {
  return (
    <Profiler id="scene" onRender={onRender}>
      <RoadScene run={RUN} step={createStep(overrides)} isActive={isActive} />
    </Profiler>
  );
}

async function renderScene(overrides: Partial<ForecastStep>, isActive = true): Promise<void> {
  await render(createElement(overrides, isActive));
  await fireEvent(screen.getByRole('image'), 'layout', {
    nativeEvent: { layout: { width: 430, height: 620 } },
  });
}

async function getCloudOffsetAfter(durationMs: number): Promise<number> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  return getDriftStyle(screen.getByTestId('scene-clouds')).transform[0].translateX;
}

async function measureCloudDrift(): Promise<number> {
  const startOffset = await getCloudOffsetAfter(200);
  return (await getCloudOffsetAfter(1000)) - startOffset;
}

describe('RoadScene', () => {
  it('is one labeled image for screen readers', async () => {
    await renderScene({ ...BLACK_ICE_STEP, cloudType: 'cirrus' });

    expect(screen.getByTestId('road-scene-blackIce')).toHaveAccessibleName(
      'Road with black ice at night, under cirrus clouds',
    );
  });

  it('mounts only the images of the step', async () => {
    await renderScene({ ...BLACK_ICE_STEP, cloudType: 'clear' });

    expect(screen.getAllByTestId(/^scene-image-/).map(({ props }) => String(props.testID))).toEqual(
      [
        'scene-image-sky/stars',
        'scene-image-sky/moon',
        'scene-image-landscape/frost',
        'scene-image-road/blackIce',
        'scene-image-lighting/night',
        'scene-image-specular/blackIce',
      ],
    );
  });

  it('fades from the previous surface to the selected one', async () => {
    await renderScene({ surfaceState: 'dry' });

    await screen.rerender(createElement(UNKNOWN_STEP));

    expect(screen.getByTestId('scene-image-road/unknown')).toBeVisible();
    expect(screen.getByTestId('scene-image-road/dry')).not.toBeVisible();
  });

  it('draws sleet as rain and snow together', async () => {
    await renderScene({ precipType: 'sleet', precipMm: 2 });

    expect(screen.getAllByTestId('scene-image-precipitation/rain')[0]).toBeVisible();
    expect(screen.getAllByTestId('scene-image-precipitation/snow')[0]).toBeVisible();
  });

  it.each([
    [270, 11],
    [90, -11],
  ])('drifts the clouds in a wind from %d° by %d points a second', async (windDirDeg, expected) => {
    await renderScene({ windMs: 10, windDirDeg });

    expect(await measureCloudDrift()).toBeCloseTo(expected, 0);
  });

  it('animates without rendering', async () => {
    await renderScene({ precipType: 'snow', precipMm: 2 });
    onRender.mockClear();

    await measureCloudDrift();

    expect(onRender).not.toHaveBeenCalled();
  });

  it('stops while inactive', async () => {
    await renderScene({ windMs: 10 }, false);

    expect(await measureCloudDrift()).toBe(0);
  });

  it('stops in the background', async () => {
    await renderScene({ windMs: 10 });

    await setAppState('background');

    expect(await measureCloudDrift()).toBe(0);
  });
});

describe('RoadThumbnail', () => {
  it('hides its picture from screen readers', async () => {
    await render(<RoadThumbnail condition="slush" style={{ width: 56, height: 56 }} />);

    const testID = 'scene-image-thumbnail/slush';
    expect(screen.queryByTestId(testID)).toBeNull();
    expect(screen.getByTestId(testID, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
