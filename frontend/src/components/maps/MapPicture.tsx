import Constants from 'expo-constants';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { useConnection } from '@/hooks/useConnection';
import { DrawnMap } from './DrawnMap';
import { PinBadge } from './PinBadge';
import { type Pin, PIN_LOOKS } from './pins';
import { boundsOf } from './scale';

/** The library reports no tile errors, so silence for this long counts as one. */
const PATIENCE_MS = 10_000;
const SMALLEST_SPAN_DEGREES = 0.004;
const ZOOM_OUT = 1.8;

export function MapPicture({ pins }: { pins: Pin[] }): ReactElement {
  const { isOnline } = useConnection();
  // Android crashes if a map is mounted without a key.
  const hasKey = Constants.expoConfig?.extra?.hasMapsKey === true;
  return hasKey && isOnline ? (
    <GoogleMap pins={pins} />
  ) : (
    <DrawnMap pins={pins} />
  );
}

/** The drawing shows until the tiles have loaded, and stays if they never do. */
function GoogleMap({ pins }: { pins: Pin[] }): ReactElement {
  const [hasLoaded, setHasLoaded] = useState(false);
  const [isLate, setIsLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsLate(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  const { centre, latSpan, lngSpan } = boundsOf(pins);
  const delta = (span: number): number =>
    Math.max(span * ZOOM_OUT, SMALLEST_SPAN_DEGREES);
  return (
    <View>
      {(hasLoaded || !isLate) && (
        <MapView
          provider={PROVIDER_GOOGLE}
          style={StyleSheet.absoluteFill}
          // It follows the pins, and leaves a swipe to the page that it is on.
          pointerEvents="none"
          toolbarEnabled={false}
          region={{
            latitude: centre.lat,
            longitude: centre.lng,
            latitudeDelta: delta(latSpan),
            longitudeDelta: delta(lngSpan),
          }}
          onMapLoaded={() => setHasLoaded(true)}
        >
          {pins.map(({ kind, lat, lng }) => {
            const { lean } = PIN_LOOKS[kind];
            return (
              <Marker
                key={kind}
                coordinate={{ latitude: lat, longitude: lng }}
                anchor={{ x: 0.5 - lean.x * 0.4, y: 0.5 - lean.y * 0.4 }}
              >
                <PinBadge kind={kind} />
              </Marker>
            );
          })}
        </MapView>
      )}
      <View aria-hidden={hasLoaded} style={hasLoaded && styles.unseen}>
        <DrawnMap pins={pins} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ unseen: { opacity: 0 } });
