import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CompactFontScale } from '../../contexts/FontScaleContext';
import { isDayWorn, type CalendarDay } from '../../db/calendarRepository';
import { formatCount } from '../../domain/text';
import type { CalendarDayWeather } from '../../hooks/useCalendarWeather';
import { useDayActions } from '../../hooks/useDayActions';
import { useProfile } from '../../hooks/useProfile';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { GUTTER, radii, spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { FadingPressable } from '../common/FadingPressable';
import { Text } from '../common/Text';
import { OutfitImage } from '../outfits/OutfitImage';
import { describeWeather } from '../weather/WeatherChip';
import { WornBadge } from './WornBadge';

interface Props {
  day: CalendarDay;
  weather: CalendarDayWeather | undefined;
  onOpen: () => void;
  onChooseOutfit: () => void;
}

/** Below this window width the picture would truncate the outfit's name. */
const MIN_WIDTH_FOR_PICTURE = 360;

export function TodayCard({ day, weather, onOpen, onChooseOutfit }: Props): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { tempUnit } = useProfile();
  const { markWorn } = useDayActions();
  const { date, outfit, wornItemIds } = day;
  const isWorn = isDayWorn(day);
  const caption = weather ? `Today · ${describeWeather(weather, tempUnit)}` : 'Today';
  const title =
    outfit?.name ?? (isWorn ? formatCount(wornItemIds.length, 'item') : 'Nothing planned');

  function renderAction(): ReactElement {
    if (isWorn) return <WornBadge style={styles.badge} />;
    if (!outfit)
      return (
        <Button
          label="Plan"
          accessibilityLabel="Plan today"
          icon="plus"
          size="compact"
          onPress={onChooseOutfit}
        />
      );
    return (
      <Button
        label="Mark worn"
        accessibilityLabel="Mark today worn"
        icon="check"
        size="compact"
        onPress={() => markWorn(date, outfit)}
      />
    );
  }

  return (
    <CompactFontScale>
      <View style={styles.card}>
        <FadingPressable
          aria-label={`${caption}, ${title}`}
          onPress={onOpen}
          style={styles.summary}
        >
          {outfit && width >= MIN_WIDTH_FOR_PICTURE && (
            <OutfitImage outfit={outfit} style={styles.picture} />
          )}
          <View style={styles.texts}>
            <Text variant="caption" color="foregroundMuted" numberOfLines={2}>
              {caption}
            </Text>
            <Text variant="bodyStrong" numberOfLines={1}>
              {title}
            </Text>
          </View>
        </FadingPressable>
        {renderAction()}
      </View>
    </CompactFontScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: GUTTER,
    marginVertical: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  summary: {
    flexGrow: 1,
    flexBasis: 120,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 44,
  },
  picture: { width: 42, borderRadius: radii.sm },
  texts: { flex: 1 },
  badge: { alignSelf: 'center' },
}));
