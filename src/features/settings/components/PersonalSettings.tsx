import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, LanguageSheet, ListCard, ListRow, SectionHeader, SelectSheet } from '@/components';
import { LANGUAGE_NAMES, useLocale } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { useAccount, useAppDispatch, useAppSelector } from '@/state/hooks';
import { setThemeMode } from '@/state/preferencesSlice';

import { ChangePasswordRow } from './ChangePasswordRow';
import { PersonalDetailsSheet } from './PersonalDetailsSheet';
import { SignOutButton } from './SignOutButton';

const THEME_MODES = [
  { value: 'system', icon: SunMoon },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

/** The settings that every role has. */
export function PersonalSettings() {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { email } = useAccount();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const themeMode = useAppSelector((state) => state.preferences.themeMode);
  const [openSheet, setOpenSheet] = useState<'details' | 'language' | 'theme' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <SectionHeader title={t('settings.yourAccount')} />
      <ListCard>
        <ListRow
          title={t('settings.personalDetails')}
          subtitle={email}
          leading={<IconTile icon={User} />}
          onPress={() => setOpenSheet('details')}
        />
        <ListRow
          title={t('language.title')}
          subtitle={LANGUAGE_NAMES[language]}
          leading={<IconTile icon={Globe} />}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          title={t('settings.appearance')}
          subtitle={t(`settings.themeModes.${themeMode}`)}
          leading={<IconTile icon={SunMoon} />}
          onPress={() => setOpenSheet('theme')}
        />
        <ListRow
          title={t('settings.devices.title')}
          leading={<IconTile icon={Smartphone} />}
          onPress={() => navigation.navigate('Devices')}
        />
        <ChangePasswordRow />
      </ListCard>
      <SignOutButton />
      {openSheet === 'details' && <PersonalDetailsSheet onClose={closeSheet} />}
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'theme' && (
        <SelectSheet
          title={t('settings.appearance')}
          options={THEME_MODES.map(({ value, icon }) => ({ value, icon, label: t(`settings.themeModes.${value}`) }))}
          value={themeMode}
          onChange={(value) => dispatch(setThemeMode(value))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
