import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountSection } from '@/components/account/account-section';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { Screen, TabHeader } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';

import { AlertSettings } from './alert-settings';
import { DiagramVariableSettings } from './diagram-variable-settings';
import { IntervalSettings } from './interval-settings';
import { RoadCrewSettings } from './road-crew-settings';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const UNIT_CAPTIONS = { metric: '°C, m/s, mm, km, hPa', imperial: '°F, mph, in, mi, inHg' };

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Screen kind="tab">
      <TabHeader title="Settings" />
      <AccountSection />
      <Section title="Units" caption={UNIT_CAPTIONS[settings.units]}>
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={settings.units}
          onChange={(units) => updateSettings({ units })}
        />
      </Section>
      <Section title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={settings.appearance}
          onChange={(appearance) => updateSettings({ appearance })}
        />
      </Section>
      <ListGroup title="Forecast">
        <SwitchRow
          title="Air-"
          subtitle="Large text. Hides the air variables except temperature."
          value={settings.airMinus}
          onChange={(airMinus) => updateSettings({ airMinus })}
        />
        <SwitchRow
          title="Auto-update"
          subtitle="Refreshes an hour-old forecast while you use the app."
          value={settings.autoUpdate}
          onChange={(autoUpdate) => updateSettings({ autoUpdate })}
        />
      </ListGroup>
      <RoadCrewSettings />
      <AlertSettings />
      <DiagramVariableSettings title="Diagram variables" />
      <IntervalSettings />
      <ListGroup title="About" footer={`Rimeline ${Constants.expoConfig?.version ?? ''}`}>
        <ListRow icon="info" title="Credits and licences" onPress={() => router.push('/credits')} />
      </ListGroup>
    </Screen>
  );
}
