import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarDay } from '../../db/calendarRepository';
import type { OutfitView } from '../../db/outfitRepository';
import type { WeatherDay } from '../../domain/entities';
import { formatOutfitContext } from '../../domain/outfitSummary';
import { getWeatherFit, type WeatherFit } from '../../domain/weatherFit';
import { useDayActions } from '../../hooks/useDayActions';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useProfile } from '../../hooks/useProfile';
import { radii, spacing } from '../../styles/layout';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FadingPressable } from '../common/FadingPressable';
import { Text } from '../common/Text';
import { OutfitImage } from '../outfits/OutfitImage';
import { WornBadge } from './WornBadge';

interface Props {
  day: CalendarDay;
  outfit: OutfitView;
  weather: WeatherDay | undefined;
  onChange: () => void;
  onOpen: (outfitId: string) => void;
}

const FIT_WARNINGS: Partial<Record<WeatherFit, string>> = {
  tooWarm: 'This outfit may be too warm for the forecast.',
  tooLight: 'This outfit may be too light for the forecast.',
};

export function PlannedOutfit({ day, outfit, weather, onChange, onOpen }: Props): ReactElement {
  const isTablet = useIsTablet();
  const { tempUnit } = useProfile();
  const { markWorn, unmarkWorn, removeOutfit } = useDayActions();
  const warning =
    weather && !day.isOutfitWorn ? FIT_WARNINGS[getWeatherFit(outfit, weather)] : undefined;

  return (
    <>
      <FadingPressable
        aria-label={`Open ${outfit.name}`}
        onPress={() => onOpen(outfit.id)}
        style={[styles.summary, !isTablet && styles.row]}
      >
        <OutfitImage
          outfit={outfit}
          size="canvas"
          style={[styles.picture, !isTablet && styles.smallPicture]}
        />
        <View style={styles.texts}>
          <Text variant="section">{outfit.name}</Text>
          <Text variant="detail" color="foregroundMuted">
            {formatOutfitContext(outfit, tempUnit)}
          </Text>
          {day.isOutfitWorn && <WornBadge />}
        </View>
      </FadingPressable>
      {warning && <Banner tone="accent" icon="thermometer-alert" message={warning} />}
      {day.isOutfitWorn ? (
        <Button label="Unmark worn" variant="secondary" onPress={() => unmarkWorn(day.date)} />
      ) : (
        <Button label="Mark worn" icon="check" onPress={() => markWorn(day.date, outfit)} />
      )}
      <View style={styles.actions}>
        <Button label="Change" variant="secondary" onPress={onChange} style={styles.action} />
        <Button
          label="Remove"
          variant="secondary"
          onPress={() => removeOutfit(day)}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  picture: { borderRadius: radii.lg },
  smallPicture: { width: '46%' },
  texts: { flexShrink: 1, gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
