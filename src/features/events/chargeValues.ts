import type { EventCharge, NewEventChargeRequest } from '@/api';

type ChargeBody = Omit<NewEventChargeRequest, 'eventId'>;
/** A phone's decimal keypad has no minus key, so `isDiscount` holds the sign of `unitPrice`. */
type ChargeValues = Required<Omit<ChargeBody, 'recipeId'>> & { recipeId: string; isDiscount: boolean };

export function buildChargeValues(charge?: EventCharge): ChargeValues {
  return {
    isDiscount: Number(charge?.unitPrice) < 0,
    label: charge?.label ?? '',
    quantity: charge?.quantity ?? '1',
    unitPrice: charge?.unitPrice.replace(/^-/, '') ?? '',
    taxCategory: charge?.taxCategory ?? 'standard',
    recipeId: charge?.recipeId ?? '',
  };
}

export function buildChargeBody({ isDiscount, unitPrice, recipeId, ...values }: ChargeValues): ChargeBody {
  return {
    ...values,
    unitPrice: isDiscount ? unitPrice.replace(/^(?=\d)/, '-') : unitPrice,
    recipeId: isDiscount || !recipeId ? null : recipeId,
  };
}
