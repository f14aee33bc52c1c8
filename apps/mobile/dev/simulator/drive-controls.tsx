import { useQuery } from '@tanstack/react-query';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../src/ui/button';
import { TextField } from '../../src/ui/forms/text-field';
import { SegmentedControl } from '../../src/ui/segmented-control';
import { Digits } from '../../src/ui/text';
import { SPACING } from '../../src/ui/theme';
import type { DriveSimulator } from './drive-simulator';
import { SelectField } from './select-field';
import { fetchCarriageways } from './simulator-api';

/** 1.4 km before the demo feed's first accident. */
const DEFAULT_START = { route: '國道1號', km: 23 };
const DIRECTION_LABELS = { north: 'North', south: 'South', east: 'East', west: 'West' };

interface NumberFieldProps {
  label: string;
  initialValue: number;
  onChange: (value: number) => void;
}

function NumberField({ label, initialValue, onChange }: NumberFieldProps): ReactNode {
  const [isValid, setIsValid] = useState(true);
  function handleText(text: string): void {
    const value = Number.parseFloat(text.normalize('NFKC'));
    setIsValid(value >= 0);
    if (value >= 0) onChange(value);
  }
  return (
    <View style={styles.cell}>
      <TextField
        label={label}
        inputMode="decimal"
        defaultValue={String(initialValue)}
        error={isValid ? undefined : 'Enter a number.'}
        onChangeText={handleText}
      />
    </View>
  );
}

interface DriveControlsProps {
  simulator: DriveSimulator;
  routeNames: string[];
}

export function DriveControls({ simulator, routeNames }: DriveControlsProps): ReactNode {
  const { km, speedKmh, isPlaying } = useStore(simulator.store);
  const [route, setRoute] = useState(DEFAULT_START.route);
  const [startKm, setStartKm] = useState(DEFAULT_START.km);
  const [carriagewayIndex, setCarriagewayIndex] = useState(0);
  const { data: carriageways = [] } = useQuery({
    queryKey: ['carriageways', route],
    queryFn: () => fetchCarriageways(route),
    staleTime: Infinity,
  });
  const carriageway = carriageways[carriagewayIndex];
  useEffect(() => {
    if (carriageway) simulator.moveVehicle(carriageway, startKm);
  }, [simulator, carriageway, startKm]);

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <View style={styles.cell}>
          <SelectField label="Route" options={routeNames} value={route} onChange={setRoute} />
        </View>
        <View style={styles.cell}>
          <SegmentedControl
            label="Direction"
            options={carriageways.map(({ direction }, index) => ({
              value: index,
              label: DIRECTION_LABELS[direction],
            }))}
            value={carriagewayIndex}
            onChange={setCarriagewayIndex}
          />
        </View>
      </View>
      <View style={styles.row}>
        <NumberField label="Start kilometre" initialValue={startKm} onChange={setStartKm} />
        <NumberField
          label="Speed (km/h)"
          initialValue={speedKmh}
          onChange={(value) => simulator.store.setState({ speedKmh: value })}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.cell}>
          <Button
            label={isPlaying ? 'Pause' : 'Play'}
            icon={isPlaying ? Pause : Play}
            isDisabled={!carriageway}
            onPress={() => simulator.store.setState({ isPlaying: !isPlaying })}
          />
        </View>
        <Digits size={36} style={styles.cell} testID="simulator-km">
          {km.toFixed(1)}K
        </Digits>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  cell: { flex: 1 },
});
