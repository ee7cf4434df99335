import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import type { Point } from '../../../../services/position.ts';
import { Button } from '../../../components/Button.tsx';
import { Sheet } from '../../../components/Sheet.tsx';
import { styles } from '../styles/fields.styles.ts';

/** About five kilometres across, in degrees. */
const SPAN = { latitudeDelta: 0.05, longitudeDelta: 0.05 };

const coordinateOf = ({ lat, lon }: Point) => ({ latitude: lat, longitude: lon });

interface Props {
  start: Point | null;
  onChoose: (point: Point) => void;
}

function MapSheet({ start, onChoose, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation();
  const [pin, setPin] = useState<Point | null>(null);

  function keep() {
    onClose();
    if (pin) onChoose(pin);
  }

  return (
    <Sheet
      title={t('fields.form.mapTitle')}
      onClose={onClose}
      footer={<Button label={t('fields.form.useSpot')} disabled={!pin} onPress={keep} />}
    >
      <MapView
        provider={PROVIDER_GOOGLE}
        mapType="hybrid"
        toolbarEnabled={false}
        initialRegion={start ? { ...coordinateOf(start), ...SPAN } : undefined}
        onPress={({ nativeEvent: { coordinate } }) =>
          setPin({ lat: coordinate.latitude, lon: coordinate.longitude })
        }
        style={styles.map}
      >
        {pin && <Marker coordinate={coordinateOf(pin)} />}
      </MapView>
    </Sheet>
  );
}

/** Shows nothing in a build without a Google Maps key. */
export function MapButton(props: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!Constants.expoConfig?.extra?.hasMapKey) return null;
  return (
    <>
      <Button
        variant="outlined"
        icon="map-outline"
        label={t('fields.form.map')}
        onPress={() => setOpen(true)}
      />
      {open && <MapSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
