import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRequest } from '../../hooks/useRequest';
import { languageNames } from '../../i18n/languages';
import { useAppDispatch } from '../../store/hooks';
import {
  applyLanguagePreference,
  readLanguagePreference,
  saveLanguagePreference,
  type LanguagePreference,
} from '../../store/preferences/languagePreference';

export function LanguageControl(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [preference, setPreference] = useState(() => dispatch(readLanguagePreference()));
  const request = useRequest((value: LanguagePreference) => {
    setPreference(value);
    dispatch(applyLanguagePreference(value));
    dispatch(saveLanguagePreference(value));
  });
  return (
    <>
      <SegmentedControl<LanguagePreference>
        options={[
          { value: 'system', label: t('settings.deviceLanguage') },
          { value: 'en', label: languageNames.en },
          { value: 'es', label: languageNames.es },
        ]}
        value={preference}
        onChange={request.run}
      />
      <ErrorNotice text={request.errorText} />
    </>
  );
}
