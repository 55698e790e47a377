import { useTranslation } from 'react-i18next';

/** Returns a function that formats a dish's portions as `12 chosen + 64 undecided`. */
export function useFormatMealChoices(): (dish: { chosenCount: number; undecidedCount: number }) => string {
  const { t } = useTranslation();
  return ({ chosenCount, undecidedCount }) =>
    `${t('common.chosenCount', { count: chosenCount })} + ${t('common.undecidedCount', { count: undecidedCount })}`;
}
