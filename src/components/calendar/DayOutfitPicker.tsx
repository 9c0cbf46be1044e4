import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import type { OutfitView } from '../../db/outfitRepository';
import { formatCalendarDate } from '../../domain/dates';
import type { WeatherDay } from '../../domain/entities';
import { getWeatherFit, sortByWeatherFit, type WeatherFit } from '../../domain/weatherFit';
import { useAction } from '../../hooks/useAction';
import { useAssignOutfit } from '../../hooks/useAssignOutfit';
import { useOutfits } from '../../hooks/useOutfits';
import type { SheetController } from '../../hooks/useSheet';
import { OutfitPickerSheet } from '../outfits/OutfitPickerSheet';

interface Props {
  controller: SheetController;
  date: string;
  weather: WeatherDay | undefined;
  onAssigned: () => void;
}

const FIT_CAPTIONS: Partial<Record<WeatherFit, string>> = {
  suitable: 'Suits the forecast',
  tooWarm: 'Too warm',
  tooLight: 'Too light',
};

/** Lists first the outfits that suit the day's forecast. */
export function DayOutfitPicker({ controller, date, weather, onAssigned }: Props): ReactElement {
  const navigation = useNavigation();
  const { languageTag } = useServices().locale;
  const outfits = useOutfits({}, controller.isOpen);
  const assignOutfit = useAssignOutfit();
  const pickOutfit = useAction(async (outfitId: string) => {
    if (await assignOutfit({ date, outfitId, isPlanVisible: true })) onAssigned();
  });
  const getCaption = (outfit: OutfitView): string | undefined =>
    weather && FIT_CAPTIONS[getWeatherFit(outfit, weather)];

  return (
    <OutfitPickerSheet
      controller={controller}
      title={`Outfit for ${formatCalendarDate(date, 'shortWeekday', languageTag)}`}
      outfits={outfits && weather ? sortByWeatherFit(outfits, weather) : outfits}
      getCaption={getCaption}
      onPick={([outfitId]) => pickOutfit.run(outfitId)}
      onCreateOutfit={() => navigation.navigate('OutfitEditor', { destination: { date } })}
    />
  );
}
