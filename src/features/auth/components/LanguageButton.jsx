import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import IconButton from '../../../components/IconButton';
import LanguageSheet from '../../../components/LanguageSheet';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { savePreferences } from '../../../store/preferences/preferencesThunks';

export default function LanguageButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const languageChange = useAsyncAction((language) => dispatch(savePreferences({ language })));

  return (
    <>
      <IconButton
        icon="language-outline"
        color="textSecondary"
        label={t('settings.language')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet onChange={languageChange.runAction} onClose={() => setIsOpen(false)} />}
    </>
  );
}
