import { useState } from 'react';

import { type PriceListReview, type ReviewPriceListApiArg, useReviewPriceListMutation } from '@/api';
import { usePickSpreadsheet } from '@/components';
import { type PickedFile } from '@/device/DeviceServices';

export type PriceListSettings = Omit<ReviewPriceListApiArg, 'priceListFileRequest'>;
export type ReviewedPriceList = { file: PickedFile; settings: PriceListSettings; review: PriceListReview };

export function usePriceListImport() {
  const pickSpreadsheet = usePickSpreadsheet();
  const [reviewPriceList] = useReviewPriceListMutation();
  const [priceList, setPriceList] = useState<ReviewedPriceList | null>(null);

  async function reviewFile(file: PickedFile, settings: PriceListSettings): Promise<void> {
    const review = await reviewPriceList({ ...settings, priceListFileRequest: { file } }).unwrap();
    setPriceList({ file, settings, review });
  }

  async function chooseFile(): Promise<void> {
    const file = await pickSpreadsheet();
    if (file) {
      await reviewFile(file, {});
    }
  }

  return { priceList, chooseFile, reviewFile };
}
