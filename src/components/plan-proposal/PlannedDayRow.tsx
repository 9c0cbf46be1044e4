import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { OutfitView } from '../../db/outfitRepository';
import type { DayWeather } from '../../domain/suggestions';
import { OutfitImage } from '../outfits/OutfitImage';
import { DayRow } from './DayRow';

interface Props {
  date: string;
  weather: DayWeather | null;
  outfit: OutfitView;
}

export function PlannedDayRow({ date, weather, outfit }: Props): ReactElement {
  return (
    <DayRow
      date={date}
      weather={weather}
      note="Already planned"
      trailing={<OutfitImage outfit={outfit} style={styles.image} />}
    />
  );
}

const styles = StyleSheet.create({ image: { width: 36 } });
