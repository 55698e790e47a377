import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/device/DeviceServices';
import { getDirection, type Language, LANGUAGE_NAMES, LANGUAGE_OPTIONS, useLocale } from '@/i18n';
import { useAppDispatch } from '@/state/hooks';
import { changeLanguage } from '@/state/sessionThunks';

import { useOverlays } from '../overlays/OverlayContext';
import { SelectSheet } from '../overlays/SelectSheet';

/** Changes the app's language, after a confirmation when the layout direction changes too. */
export function LanguageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirm } = useOverlays();
  const { direction } = useDeviceServices();

  async function selectLanguage(language: Language): Promise<void> {
    const restartPrompt = {
      title: t('language.restartTitle', { language: LANGUAGE_NAMES[language] }),
      message: t('language.restartMessage'),
      confirmLabel: t('language.restart'),
    };
    if (getDirection(language) === direction || (await confirm(restartPrompt))) {
      await dispatch(changeLanguage(language));
    }
  }

  return (
    <SelectSheet
      title={t('language.title')}
      options={LANGUAGE_OPTIONS}
      value={useLocale().language}
      onChange={selectLanguage}
      onClose={onClose}
    />
  );
}
