import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Chip } from '../../../components/Chip';
import { SelectSheet } from '../../../components/SelectField';
import { useAppTheme } from '../../../context/AppThemeContext';
import { updatePreferences } from '../../../features/preferencesSlice';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '../../../locales/languages';

export function LanguagePicker(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { language } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon="language-outline"
        trailingIcon="chevron-down"
        label={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={t('business.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={selected => dispatch(updatePreferences({ language: selected }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
