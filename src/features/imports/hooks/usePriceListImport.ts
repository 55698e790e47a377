import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type PriceListReview, type ReviewPriceListApiArg, useReviewPriceListMutation } from '@/api';
import { useOverlays } from '@/components';
import { type PickedFile, useDeviceServices } from '@/device/DeviceServices';

export type PriceListSettings = Omit<ReviewPriceListApiArg, 'priceListFileRequest'>;
export type ReviewedPriceList = { file: PickedFile; settings: PriceListSettings; review: PriceListReview };

export function usePriceListImport() {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const deviceServices = useDeviceServices();
  const [reviewPriceList] = useReviewPriceListMutation();
  const [priceList, setPriceList] = useState<ReviewedPriceList | null>(null);

  async function reviewFile(file: PickedFile, settings: PriceListSettings): Promise<void> {
    const review = await reviewPriceList({ ...settings, priceListFileRequest: { file } }).unwrap();
    setPriceList({ file, settings, review });
  }

  async function chooseFile(): Promise<void> {
    const result = await deviceServices.pickSpreadsheet();
    if (result.status === 'picked') {
      await reviewFile(result.file, {});
    } else if (result.status !== 'cancelled') {
      showToast(t('errors.unexpected'), { isError: true });
    }
  }

  return { priceList, chooseFile, reviewFile };
}
