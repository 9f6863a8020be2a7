import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { RadioList } from '../../components/RadioList';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { updatePreferences } from '../../features/preferencesSlice';
import { useAppSelector } from '../../features/store';
import { LANGUAGE_OPTIONS } from '../../locales/languages';

const COLOR_SCHEMES = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const preferences = useAppSelector(state => state.preferences);
  return (
    <Screen title={t('settings.links.Appearance')} subtitle={t('business.appearanceHint')}>
      <ScrollContent>
        <SectionTitle title={t('business.language')} />
        <RadioList
          options={LANGUAGE_OPTIONS}
          value={preferences.language}
          onChange={language => dispatch(updatePreferences({ language }))}
        />
        <SectionTitle title={t('business.theme')} />
        <RadioList
          options={COLOR_SCHEMES.map(scheme => ({
            ...scheme,
            label: t(`business.themes.${scheme.value}`),
          }))}
          value={preferences.colorScheme}
          onChange={colorScheme => dispatch(updatePreferences({ colorScheme }))}
        />
      </ScrollContent>
    </Screen>
  );
}
