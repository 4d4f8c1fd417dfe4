import type { Position } from '@dos/core/places/grid';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PickerField } from '@/components/forms/PickerField';
import { PlacePickerSheet } from '@/components/places/map/PlacePickerSheet';
import { useNearestTown } from '@/hooks/places/use-places';

interface Props {
  value: Position | null;
  onChange: (position: Position) => void;
  error?: string;
}

export function MeetingAreaField({ value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const town = useNearestTown(value);
  const chosen = town ? t('walks.near', { town: town.name }) : t('walks.form.areaChosen');
  return (
    <>
      <PickerField
        label={t('walks.form.area')}
        placeholder={t('walks.form.areaPrompt')}
        icon="map-outline"
        value={value ? chosen : ''}
        error={error}
        onPress={() => {
          Keyboard.dismiss();
          setIsPicking(true);
        }}
      />
      {isPicking && (
        <PlacePickerSheet
          title={t('walks.form.area')}
          confirmLabel={t('walks.form.areaConfirm')}
          value={value}
          onClose={() => setIsPicking(false)}
          onConfirm={(position) => {
            onChange(position);
            setIsPicking(false);
          }}
        />
      )}
    </>
  );
}
