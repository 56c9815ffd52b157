import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImageField } from '../../components/forms/ImageField';

export function LabelPhotoField(): ReactElement {
  const { t } = useTranslation();
  return (
    <ImageField
      name="photoFileId"
      label={t('equipment.photo.label')}
      addTitle={t('equipment.photo.add')}
      changeTitle={t('equipment.photo.change')}
    />
  );
}
