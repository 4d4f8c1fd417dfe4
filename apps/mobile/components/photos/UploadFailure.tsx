import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { usePhotoState } from '@/hooks/photos/use-photo-state';
import type { PhotoKey } from '@/stores/photos/keys';

interface Props {
  photoKey: PhotoKey;
  position: number;
}

export function UploadFailure({ photoKey, position }: Props): ReactNode {
  const { t } = useTranslation();
  const { failure } = usePhotoState(photoKey);
  if (failure === undefined) return null;
  const message = t('photos.uploadFailed', { position, reason: failure });
  return <Banner icon="cloud-upload-outline" tone="amber" message={message} />;
}
