import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import RowGroup from '../../../components/RowGroup';
import SwitchRow from '../../../components/SwitchRow';
import DraftField from './DraftField';

export default function VerificationCodeFields() {
  const { t } = useTranslation();
  const { value, onChange } = useController({ name: 'hasSecurityAdvice' }).field;

  return (
    <>
      <RowGroup label={t('templateEditor.body')}>
        <SwitchRow title={t('templateEditor.securityAdvice')} isOn={value} onChange={onChange} />
      </RowGroup>
      <DraftField
        name="codeExpiryMinutes"
        label={t('templateEditor.expiry')}
        hint={t('templateEditor.expiryHint')}
        inputMode="numeric"
      />
      <DraftField
        name="codeButtonText"
        label={t('templateEditor.codeButton')}
        hint={t('templateEditor.codeButtonHint')}
      />
    </>
  );
}
