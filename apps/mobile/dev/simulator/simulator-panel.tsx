import { useMutation, useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '@traffic/core/time/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../src/ui/button';
import { Text } from '../../src/ui/text';
import { SPACING } from '../../src/ui/theme';
import { readDevConfiguration } from '../dev-configuration';
import { getDeviceOutputs } from '../device-outputs';
import { DriveControls } from './drive-controls';
import type { DriveSimulator } from './drive-simulator';
import { LiveActivityPreview } from './live-activity-preview';
import { fetchStatus, setSpeedsStale } from './simulator-api';

const COLUMN_STYLE = { flex: 1, minWidth: 320, gap: SPACING.xl };

function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={{ gap: SPACING.sm }}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function SimulatorPanel({ simulator }: { simulator: DriveSimulator }): ReactNode {
  const { transcript, liveActivity } = useStore(getDeviceOutputs());
  const { data: status, error } = useQuery({
    queryKey: ['status'],
    queryFn: fetchStatus,
    refetchInterval: SECOND_MS,
  });
  const speedsMutation = useMutation({ mutationFn: setSpeedsStale });
  const areSpeedsStale = status?.areSpeedsStale ?? null;

  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xxl }}>
      <View style={COLUMN_STYLE}>
        <Group title="Drive simulator">
          {readDevConfiguration().isDemoData && (
            <Text color="secondaryText">Demo data: no incident or speed here is real.</Text>
          )}
          {error && <Text color="danger">The development server is unreachable.</Text>}
          <DriveControls simulator={simulator} routeNames={status?.routeNames ?? []} />
          {areSpeedsStale !== null && (
            <Button
              variant="secondary"
              label={
                areSpeedsStale
                  ? 'Send current speeds at the next poll'
                  : 'Send stale speeds at the next poll'
              }
              onPress={() => speedsMutation.mutate(!areSpeedsStale)}
            />
          )}
        </Group>
        <Group title="Sign-in codes">
          <Text color="secondaryText">
            Sign in with any address, or as {status?.accounts.join(', ')}.
          </Text>
          {status?.messages.map((message, index) => (
            <Text key={index} variant="captionStrong" testID="dev-message">
              {message}
            </Text>
          ))}
        </Group>
      </View>
      <View style={COLUMN_STYLE}>
        <Group title="Live Activity">
          <LiveActivityPreview view={liveActivity} />
        </Group>
        <Group title="Speech">
          {transcript.length === 0 && (
            <Text color="secondaryText">Accept the app’s disclaimer, then press Play.</Text>
          )}
          <View role="log" style={{ flexDirection: 'column-reverse', gap: SPACING.sm }}>
            {transcript.map(({ spokenAt, text }, index) => (
              <View key={index}>
                <Text variant="caption" color="secondaryText">
                  {new Date(spokenAt).toLocaleTimeString('en-GB')}
                </Text>
                <Text testID="transcript-entry">{text}</Text>
              </View>
            ))}
          </View>
        </Group>
      </View>
    </View>
  );
}
