import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlacePickerSheet } from '@/components/places/map/PlacePickerSheet';
import { SaveState } from '@/components/saving/SaveState';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { useAreaChoice, type AreaReceiver } from '@/hooks/places/use-area-choice';
import type { Saving } from '@/hooks/saving/use-save';

interface Props {
  onChoose: AreaReceiver;
  /** Where a choice is saved at once. */
  saving?: Saving;
}

const CITY_RADIUS_KM = 8;

export function AreaChooser({ onChoose, saving }: Props): ReactNode {
  const { t } = useTranslation();
  const choice = useAreaChoice(onChoose);
  const isSaving = saving?.isSaving ?? false;
  const saveState = saving && <SaveState saving={saving} />;
  return (
    <Stack gap="sm">
      {!choice.isPicking && saveState}
      <Button
        variant="tinted"
        icon="navigate"
        label={t('places.area.useDevice')}
        busy={choice.isLocating || (isSaving && !choice.isPicking)}
        onPress={() => void choice.locate()}
      />
      <Button
        variant="neutral"
        icon="search"
        label={t('places.area.chooseCity')}
        onPress={choice.openPicker}
      />
      {choice.isPicking && (
        <PlacePickerSheet
          title={t('places.area.chooseCity')}
          confirmLabel={t('places.area.usePlace')}
          radiusKm={CITY_RADIUS_KM}
          busy={isSaving}
          onConfirm={choice.pick}
          onClose={choice.closePicker}
        >
          {saveState}
          {choice.problem && (
            <Banner
              tone="amber"
              icon="navigate-outline"
              message={t(`places.area.problems.${choice.problem}`)}
            />
          )}
        </PlacePickerSheet>
      )}
    </Stack>
  );
}
